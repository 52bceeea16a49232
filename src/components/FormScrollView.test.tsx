import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import { ThemeContext, themes } from 'src/theme/theme';

import { ScrollContent } from './ScrollContent';
import { TextField } from './TextField';

// Jest has no layout, so the field's frame and the viewport are given.
const { measureLayout } = View.prototype;
const { scrollTo } = ScrollView.prototype;

function setFieldFrame({ top, height }) {
  measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, top, 300, height));
}

function setViewportHeight(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

function renderFocusedField(frame) {
  render(
    <ThemeContext value={themes.light}>
      <ScrollContent>
        <TextField label="Notes" multiline />
      </ScrollContent>
    </ThemeContext>,
  );
  setFieldFrame(frame);
  setViewportHeight(700);
  scrollTo.mockClear();
  fireEvent(screen.getByLabelText('Notes'), 'focus');
}

test('a low field scrolls into view when the keyboard shrinks the viewport', () => {
  renderFocusedField({ top: 500, height: 128 });

  setViewportHeight(400);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 240 });
});

test("the scroll is repeated after the keyboard's animation", () => {
  renderFocusedField({ top: 500, height: 128 });
  setViewportHeight(400);
  scrollTo.mockClear();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(scrollTo).toHaveBeenCalledWith({ y: 240 });
});

test('a field that is in view causes no scroll', () => {
  renderFocusedField({ top: 100, height: 128 });

  setViewportHeight(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field taller than the viewport shows its top', () => {
  renderFocusedField({ top: 500, height: 260 });

  setViewportHeight(200);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 500 });
});

test('a field that grows stays in view', () => {
  renderFocusedField({ top: 500, height: 128 });
  setFieldFrame({ top: 500, height: 220 });

  fireEvent(screen.getByText('Notes'), 'layout', { nativeEvent: { layout: { height: 220 } } });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 32 });
});

test('a blurred field is not followed', () => {
  renderFocusedField({ top: 500, height: 128 });
  fireEvent(screen.getByLabelText('Notes'), 'blur');

  setViewportHeight(400);

  expect(scrollTo).not.toHaveBeenCalled();
});
