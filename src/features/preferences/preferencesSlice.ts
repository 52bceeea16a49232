import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readJson } from 'src/services/jsonStorage';
import type { AppThunk } from 'src/store/types';
import type { ColorScheme } from 'src/theme/tokens';

export type ThemeChoice = ColorScheme | 'system';

/** Choices that belong to this phone. Those of the account are in the profile. */
interface Preferences {
  theme: ThemeChoice;
  isBrowsingAsGuest: boolean;
}

const STORAGE_KEY = 'preferences';

const initialState: Preferences = { theme: 'system', isBrowsingAsGuest: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectThemeChoice: (state) => state.theme,
    selectIsBrowsingAsGuest: (state) => state.isBrowsingAsGuest,
  },
});

export const { selectThemeChoice, selectIsBrowsingAsGuest } = preferencesSlice.selectors;
const { preferencesChanged } = preferencesSlice.actions;

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStorage }) => {
    dispatch(preferencesChanged((await readJson<Preferences>(keyValueStorage, STORAGE_KEY)) ?? {}));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { keyValueStorage, crashReporter }) => {
    dispatch(preferencesChanged(changes));
    keyValueStorage
      .setItem(STORAGE_KEY, JSON.stringify(getState().preferences))
      .catch(crashReporter.captureException);
  };
}
