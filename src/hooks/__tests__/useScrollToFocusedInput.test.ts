import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../useScrollToFocusedInput';

function layOutScrollView(focusedInput: object | null) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  const scrollView = { scrollTo: jest.fn() };
  const { ref, onLayout } = renderHook(useScrollToFocusedInput).result.current;
  ref.current = scrollView;
  onLayout();
  return scrollView;
}

it('scrolls to the label of the focused input while the keyboard is still opening', () => {
  const focusedInput = { measureLayout: jest.fn((_, onMeasure) => onMeasure(0, 300)) };
  expect(layOutScrollView(focusedInput).scrollTo).toHaveBeenCalledWith({ y: 268 });
});

it('does not scroll without a focused input', () => {
  expect(layOutScrollView(null).scrollTo).not.toHaveBeenCalled();
});
