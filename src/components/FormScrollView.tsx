import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from 'src/theme/tokens';

const FIELD_MARGIN = spacing.md;

const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FormScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  contentStyle: StyleProp<ViewStyle>;
}

/**
 * A scroll view that keeps the focused field in view, with its label and message. Its ancestor
 * avoids the keyboard, but iOS does not then scroll to a multiline input.
 */
export function FormScrollView({
  refreshControl,
  contentStyle,
  children,
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + FIELD_MARGIN - viewport.height;
      // A field taller than the viewport shows its top.
      const offset = Math.min(Math.max(viewport.offset, minOffset), top);
      if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  // On iOS the native frame shrinks with the keyboard's animation, which clamps an earlier scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  function updateViewportHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={updateViewportHeight}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

interface KeepInViewProps {
  isActive: boolean;
  children: ReactNode;
}

/** While `isActive`, the enclosing `FormScrollView` follows `children`, also as they grow. */
export function KeepInView({ isActive, children }: KeepInViewProps): ReactNode {
  const setFocusedField = useContext(FocusedFieldContext);
  const viewRef = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isActive) return;
    setFocusedField?.(viewRef.current);
    return () => setFocusedField?.(null);
  }, [isActive, height, setFocusedField]);

  return (
    <View ref={viewRef} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
