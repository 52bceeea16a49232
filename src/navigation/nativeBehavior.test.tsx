import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform, Switch } from 'react-native';

import { renderApp } from 'src/testing/renderApp';

// Props and calls that only a phone acts on, and that the browser preview therefore cannot show.

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the hours field opens a number keyboard that its platform has', async () => {
  await renderApp({ path: 'shift' });

  expect(await screen.findByLabelText('Hours')).toHaveProp(
    'keyboardType',
    { ios: 'numbers-and-punctuation', android: 'decimal-pad' }[Platform.OS],
  );
});

test('a revealed passphrase is typed without smart punctuation', async () => {
  await renderApp({ path: 'backup/unlock' });

  await pressButton('Show what you typed');

  expect(screen.getByLabelText('Passphrase')).toHaveProp('keyboardType', 'ascii-capable');
});

test('opening a picker dismisses the keyboard', async () => {
  await renderApp({ path: 'shift' });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Job: Pick a job');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await renderApp({ path: 'shift' });
  await pressButton('Job: Pick a job');

  fireEvent(screen.getByLabelText('Search jobs'), 'accessibilityEscape');

  expect(screen.queryByLabelText('Search jobs')).toBeNull();
});

test("a field's error is announced", async () => {
  await renderApp({ path: 'shift' });

  await pressButton('Save shift');
  await screen.findByText('Pick a job.');
  await act(async () => undefined);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Pick a job.');
});

test('a switch has the label prop that the native control reads', async () => {
  await renderApp({ path: 'settings' });
  await screen.findByText('Holiday pay');

  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Holiday pay');
});

test.each(['map', 'detective', 'tapes/tape-1'])(
  'a horizontal drag on %s is not a back swipe',
  async (path) => {
    await renderApp({ path });

    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
  },
);
