import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';

/** Room above the input for its label. */
const LABEL_MARGIN = 32;

interface FocusScrollProps {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
  onLayout: () => void;
}

/** Returns ScrollView props that keep the focused input in view when the keyboard shrinks it. */
export function useScrollToFocusedInput(): FocusScrollProps {
  const ref = useRef<ScrollView>(null);
  // ScrollView's declaration of innerViewRef omits null.
  const innerViewRef = useRef<View>(null) as RefObject<View>;

  // On iOS this layout comes before keyboardDidShow, while Keyboard.isVisible() is still false.
  function onLayout(): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, (_, y) =>
      ref.current?.scrollTo({ y: y - LABEL_MARGIN }),
    );
  }

  return { ref, innerViewRef, onLayout };
}
