import { useRef, useState, type ReactElement, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { clamp } from '../../utils/math';

/** Room above a focused input for its label, when both fit. */
const LABEL_MARGIN = 32;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> {
  scrollViewRef?: RefObject<ScrollView | null>;
}

/**
 * Keeps the focused input in view when the keyboard shrinks it, and draws a divider at its lower
 * edge while its content overflows.
 */
export function FormScrollView({ scrollViewRef, ...props }: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollViewRef ?? defaultRef;
  // ScrollView's declaration of innerViewRef omits null.
  const contentRef = useRef<View>(null) as RefObject<View>;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  // On iOS this layout comes before keyboardDidShow, while Keyboard.isVisible() is still false.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewportHeight(layout.height);
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_x, y, _width, inputHeight) =>
      ref.current?.scrollTo({ y: y - clamp(layout.height - inputHeight, 0, LABEL_MARGIN) }),
    );
  }

  return (
    <ScrollView
      {...props}
      ref={ref}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      onLayout={handleLayout}
      style={[styles.viewport, contentHeight > viewportHeight && styles.overflowing]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { borderBottomWidth: 1, borderColor: colors.surface },
  overflowing: { borderColor: colors.outline },
}));
