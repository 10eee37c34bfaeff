import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Completion } from '../../../../../src/keyboard/getCompletions';
import { watchColors } from '../../../../../src/styles/colors';
import { radii } from '../../../../../src/styles/sizes';
import { QuickKey } from './QuickKey';

const FADE_WIDTH = 10;

interface CompletionListProps {
  completions: Completion[];
  scale: number;
  onPick(text: string): void;
}

export function CompletionList({
  completions,
  scale,
  onPick,
}: CompletionListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [completions]);
  const hasSeveral = completions.length > 1;

  return (
    <View style={styles.container}>
      {/* Gesture handler's ScrollView keeps a drag from becoming a back swipe. */}
      <ScrollView
        ref={scrollViewRef}
        testID="completions"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={hasSeveral && styles.paddedContent}
        style={styles.scrollView}
      >
        {completions.map(({ label, text }) => (
          <QuickKey
            key={text}
            label={label}
            value={text}
            scale={scale}
            onPress={onPick}
          />
        ))}
      </ScrollView>
      {hasSeveral && (
        <View style={styles.fade}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="completionFade" x1="0" y1="0" x2="1" y2="0">
                <Stop
                  offset="0"
                  stopColor={watchColors.background}
                  stopOpacity={0}
                />
                <Stop offset="1" stopColor={watchColors.background} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#completionFade)" />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, flexDirection: 'row' },
  scrollView: {
    borderTopLeftRadius: radii.pill,
    borderBottomLeftRadius: radii.pill,
  },
  paddedContent: { paddingRight: FADE_WIDTH / 2 },
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -0.5,
    width: FADE_WIDTH,
    pointerEvents: 'none',
  },
});
