import {
  createContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useRequiredContext } from '../../../../../src/hooks/useRequiredContext';
import { spacing } from '../../../../../src/styles/sizes';
import { ScrollContent } from '../ScrollContent';

type RevealField = (field: View | null) => void;

const RevealFieldContext = createContext<RevealField | null>(null);

/** Returns the function that keeps a field in view, until it is called with null. */
export function useRevealField(): RevealField {
  return useRequiredContext(RevealFieldContext, 'RevealFieldContext');
}

/** Scrolls the focused field, with its error, above the keyboard. */
export function FormContent({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedField(): void {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + spacing.lg - viewport.height;
        const offset = Math.min(Math.max(viewport.offset, minOffset), top);
        if (viewport.height > 0 && offset !== viewport.offset) {
          scrollViewRef.current?.scrollTo({ y: offset });
        }
      },
    );
  }

  function revealField(field: View | null): void {
    focusedFieldRef.current = field;
    scrollToFocusedField();
  }

  return (
    <ScrollContent
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}
      onContentSizeChange={scrollToFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
