import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FIELD_CLEARANCE, FormScrollView } from '../FormScrollView';

const VIEWPORT_HEIGHT = 300;
const FIELD_HEIGHT = 50;

/** Opens the keyboard for a field at `fieldY`, and returns the mock of `scrollTo`. */
function focusField(fieldY: number) {
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // React Native's mock of ScrollView does not attach `innerViewRef`.
  scrollView.props.innerViewRef.current = {};
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  const measureLayout = jest.fn((_parent, onSuccess) => onSuccess(0, fieldY, 0, FIELD_HEIGHT));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  const scrollTo = jest.mocked(scrollView.instance.scrollTo).mockClear();

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a field out from under the keyboard', () => {
  const expectedY = 400 + FIELD_HEIGHT + FIELD_CLEARANCE - VIEWPORT_HEIGHT;

  expect(focusField(400)).toHaveBeenCalledWith({ y: expectedY });
});

it('does not scroll for a visible field', () => {
  expect(focusField(100)).not.toHaveBeenCalled();
});
