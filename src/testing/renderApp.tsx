import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import builtInTables from 'src/api/builtInTables.generated.json';
import type { Profile } from 'src/api/generated';
import { App } from 'src/App';
import type { Services } from 'src/services/services';

import { createTestPhone, type Responses, type TestPhone } from './testServices';

export const TEST_PROFILE: Profile = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'wren@example.com',
  workerClass: 'B',
  workNumber: null,
  defaultShift: 'Day',
  isHolidayPayEnabled: true,
  displayName: null,
  isEditor: false,
  mutedPushTopics: [],
};

interface RenderAppOptions {
  /** A deep link, such as `timebook`. */
  path?: string;
  /** Fields of the signed-in worker's profile, or a visitor without an account. */
  user?: Partial<Profile> | 'guest' | 'firstLaunch';
  responses?: Responses;
  services?: Partial<Services>;
}

/** Renders the whole app, with its real store and navigation. */
export async function renderApp({
  path,
  user = {},
  responses,
  services,
}: RenderAppOptions = {}): Promise<TestPhone> {
  let profile = { ...TEST_PROFILE, ...(typeof user === 'object' && user) };
  const phone = createTestPhone(
    {
      'GET /profile': () => profile,
      'PATCH /profile': ({ body }) => (profile = { ...profile, ...(body as object) }),
      'GET /reference-data': builtInTables,
      'GET /boards/latest': null,
      ...responses,
    },
    services,
  );

  const { keyValueStorage, secureStorage } = phone.services;
  if (user === 'guest') {
    await keyValueStorage.setItem('preferences', JSON.stringify({ isBrowsingAsGuest: true }));
  } else if (user !== 'firstLaunch') {
    const session = { userId: profile.id, email: profile.email, token: 'token' };
    await secureStorage.setItem('session', JSON.stringify(session));
  }

  await startApp(phone, path);
  return phone;
}

/** Closes the app and starts it again on the same storage. */
export async function restartApp(phone: TestPhone, path?: string): Promise<void> {
  screen.unmount();
  await startApp(phone, path);
}

async function startApp({ services }: TestPhone, path: string | undefined): Promise<void> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `tideflats://${path}` : null);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}
