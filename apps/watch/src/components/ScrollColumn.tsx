import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  useScrollPosition,
  useScrollViewProps,
} from '../hooks/useScrollPosition';
import { ScrollIndicator } from './ScrollIndicator';

interface ScrollColumnProps {
  contentStyle?: StyleProp<ViewStyle>;
  isRotaryEnabled?: boolean;
  children: ReactNode;
}

/** Fills its parent, and scrolls by touch or rotary input when it overflows. */
export function ScrollColumn({
  contentStyle,
  isRotaryEnabled,
  children,
}: ScrollColumnProps): ReactElement {
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const position = useScrollPosition();
  const scrollViewProps = useScrollViewProps(
    position,
    y => scrollViewRef.current?.scrollTo({ y, animated: false }),
    isRotaryEnabled,
  );

  return (
    <View style={styles.container}>
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollViewProps}
      >
        {children}
      </Animated.ScrollView>
      <ScrollIndicator position={position} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
});
