import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Entitlement } from 'src/api/generated';
import { writeRecords } from 'src/features/records/recordRepository';
import { openTimebookDatabase } from 'src/features/records/timebookDatabase';
import type { Shift } from 'src/features/records/types';

import { createInMemoryDatabases } from './inMemoryDatabases';
import { renderApp, TEST_PROFILE } from './renderApp';
import { referenceData } from './timebookFixtures';

export const ENTITLEMENTS = {
  none: { status: 'none', expiresAt: null, source: null, isTrialAvailable: true },
  trial: {
    status: 'trial',
    expiresAt: '2026-11-25T20:00:00Z',
    source: 'trial',
    isTrialAvailable: false,
  },
  expired: {
    status: 'expired',
    expiresAt: '2026-01-01T20:00:00Z',
    source: 'trial',
    isTrialAvailable: false,
  },
} satisfies Record<string, Entitlement>;

/** A Wednesday afternoon, within `ENTITLEMENTS.trial`. */
export const TIMEBOOK_TEST_TIME = '2026-11-18T17:00:00-08:00';

type RenderTimebookOptions = Parameters<typeof renderApp>[0] & {
  shifts?: Shift[];
  entitlement?: Entitlement;
};

/** Renders the app on a phone whose database already holds `shifts`. The tables have code X. */
export async function renderTimebook(options: RenderTimebookOptions = {}) {
  const { shifts = [], entitlement = ENTITLEMENTS.none, responses, services } = options;
  const databases = createInMemoryDatabases();
  const database = await openTimebookDatabase(databases, TEST_PROFILE.id);
  await database.runTransaction((transaction) => writeRecords(transaction, 'shift', shifts));

  const phone = await renderApp({
    path: 'timebook',
    ...options,
    responses: {
      'GET /reference-data': referenceData,
      'GET /billing/entitlement': entitlement,
      ...responses,
    },
    services: { databases, ...services },
  });
  return Object.assign(phone, { databases });
}

export async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pickJob(title: string) {
  await pressControl(/^Job:/);
  await pressControl(new RegExp(title), 'radio');
}

export function findShiftRow(name: RegExp) {
  return screen.findByRole('button', { name });
}
