import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Room above a focused input for its label. */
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

  function scrollToFocusedInput(): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
      ref.current?.scrollTo({ y: y - LABEL_MARGIN }),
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
      onLayout={({ nativeEvent }) => {
        setViewportHeight(nativeEvent.layout.height);
        if (Keyboard.isVisible()) {
          scrollToFocusedInput();
        }
      }}
      style={[styles.viewport, contentHeight > viewportHeight && styles.overflowing]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { borderBottomWidth: 1, borderColor: colors.surface },
  overflowing: { borderColor: colors.outline },
}));
