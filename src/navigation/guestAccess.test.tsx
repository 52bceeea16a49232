import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp, TEST_PROFILE } from 'src/testing/renderApp';

import { stackScreens } from './stackScreens';
import { TABS } from './tabs';

const guardedEntries = [
  ...TABS.flatMap(({ name, guestPrompt }) =>
    guestPrompt ? [{ path: name.toLowerCase(), prompt: guestPrompt.message }] : [],
  ),
  ...stackScreens.flatMap(([, { path, guestAccess }]) =>
    guestAccess === 'allowed'
      ? []
      : [{ path: path.replace(/:\w+\??/g, '2027-01-15'), prompt: guestAccess.message }],
  ),
];

const signInResponses = {
  'POST /auth/passcodes': null,
  'POST /auth/sessions': { token: 'token', profile: TEST_PROFILE },
};

function getVisibleRouteName(): string {
  let instance = screen.getAllByRole('heading')[0];
  while (!instance.props.route) instance = instance.parent;
  return instance.props.route.name;
}

test.each(guardedEntries)(
  'a guest at $path is prompted, and returns there after sign-in',
  async ({ path, prompt }) => {
    await renderApp({ user: 'guest', path, responses: signInResponses });
    await screen.findByText(prompt);
    const expectedRouteName = getVisibleRouteName();

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    fireEvent.changeText(await screen.findByLabelText('E-mail'), 'wren@example.com');
    fireEvent.press(screen.getByText('Send me a code'));
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

    await waitFor(() => expect(screen.queryByLabelText('6-digit code')).toBeNull());
    expect(screen.queryByText(prompt)).toBeNull();
    expect(getVisibleRouteName()).toBe(expectedRouteName);
  },
);

test('only sign-in, settings and the ship screens are open to guests', () => {
  const publicNames = stackScreens
    .filter(([, { guestAccess }]) => guestAccess === 'allowed')
    .map(([name]) => name);

  expect(publicNames.sort()).toEqual(['Map', 'Settings', 'ShipCalendar', 'ShipProfile', 'SignIn']);
});
