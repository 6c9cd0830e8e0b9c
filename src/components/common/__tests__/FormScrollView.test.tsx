import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput, type ScrollView } from 'react-native';
import { FormScrollView } from '../FormScrollView';

// React Native's Jest preset has a fontScale of 2, so the label needs 72 points.
it.each([
  { target: 'the label of the focused input', height: 200, expectedY: 228 },
  { target: 'the focused input when its label does not fit', height: 48, expectedY: 300 },
])('scrolls to $target as it shrinks', ({ height, expectedY }) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, 300, 358, 48),
  });
  const scrollViewRef = createRef<ScrollView>();
  render(<FormScrollView scrollViewRef={scrollViewRef} />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });

  expect(scrollViewRef.current!.scrollTo).toHaveBeenLastCalledWith({ y: expectedY });
});
