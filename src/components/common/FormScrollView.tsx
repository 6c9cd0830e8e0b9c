import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Room above a focused input for its label at the default text size, when both fit. */
const LABEL_MARGIN = 36;

interface FormScrollViewProps {
  scrollViewRef?: RefObject<ScrollView | null>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused input in view, and draws dividers where the content is cut off. */
export function FormScrollView({
  scrollViewRef,
  contentStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const styles = useStyles();
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollViewRef ?? defaultRef;
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const labelMargin = LABEL_MARGIN * useWindowDimensions().fontScale;

  // The keyboard shrinks the viewport, and an error message below an input grows the content.
  useEffect(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) {
      return;
    }
    input.measureLayout(contentRef.current, (_x, y, _width, inputHeight) =>
      // A multiline input that is taller than the viewport shows its last lines.
      ref.current?.scrollTo({ y: y - Math.min(viewportHeight - inputHeight, labelMargin) }),
    );
  }, [ref, viewportHeight, contentHeight, labelMargin]);

  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={16}
      style={[
        styles.viewport,
        isScrolled && styles.scrolled,
        contentHeight > viewportHeight && styles.overflowing,
      ]}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  scrolled: { borderTopColor: colors.outline },
  overflowing: { borderBottomColor: colors.outline },
}));
