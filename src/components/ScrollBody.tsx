import {
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useCallback,
  useRef,
} from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { spacing } from '../theme';
import { createRequiredContext } from './create-required-context';

type ViewRef = RefObject<View | null>;
type ScrollIntoView = (viewRef: ViewRef) => void;

const SCROLL_EVENT_THROTTLE_MS = 50;

const [ScrollContext, useScrollIntoView] = createRequiredContext<ScrollIntoView>('ScrollContext');

/** A page's scrolling content. It keeps the active field visible when the keyboard opens. */
export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const lastTargetRef = useRef<ViewRef | null>(null);

  const scrollIntoView = useCallback<ScrollIntoView>((viewRef) => {
    lastTargetRef.current = viewRef;
    if (contentRef.current === null || viewportRef.current.height === 0) return;

    viewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offsetShowingBottom = top + height + spacing.md - viewport.height;
      const offsetShowingTop = Math.max(top - spacing.md, 0);
      const offset = Math.min(Math.max(viewport.offset, offsetShowingBottom), offsetShowingTop);
      if (offset !== viewport.offset)
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    if (lastTargetRef.current) scrollIntoView(lastTargetRef.current);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  function handleScrollBeginDrag(): void {
    lastTargetRef.current = null;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onScrollBeginDrag={handleScrollBeginDrag}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollContext value={scrollIntoView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

/** Returns a ref for a view, and a function that scrolls the least distance that shows that view. */
export function useScrollTarget(): { targetRef: ViewRef; scrollToTarget: () => void } {
  const scrollIntoView = useScrollIntoView();
  const targetRef = useRef<View>(null);
  const scrollToTarget = useCallback(() => scrollIntoView(targetRef), [scrollIntoView]);
  return { targetRef, scrollToTarget };
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.section, gap: spacing.lg },
});
