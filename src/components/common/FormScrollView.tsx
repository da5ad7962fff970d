import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room for the hint or error under a field. */
export const FIELD_CLEARANCE = 36;

/**
 * A scroll view that keeps its focused field visible when the keyboard shortens it. iOS scrolls
 * only before the view has shrunk, and never for a multiline field.
 */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback runs only for a field inside this scroll view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const minOffsetY = y + height + FIELD_CLEARANCE - viewportRef.current.height;
          if (minOffsetY <= viewportRef.current.offsetY) return;
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffsetY, y) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offsetY = nativeEvent.contentOffset.y)}
    />
  );
}
