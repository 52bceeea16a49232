import { api, type PushTopic } from 'src/api/generated';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { selectProfile, updateProfile } from 'src/features/profile/profileState';
import { readJson } from 'src/services/jsonStorage';
import type { PushDevice } from 'src/services/push';
import type { AppThunk } from 'src/store/types';

import { pushFailed, pushRefused, pushRegistered, selectRegisteredPushToken } from './pushSlice';
import { PUSH_CHANNELS } from './pushTopics';

const HAS_PROMPTED_STORAGE_KEY = 'hasPromptedForPush';

/** Opens the permission dialog once per install: Android would open it again after a refusal. */
function requestDevice(): AppThunk<Promise<PushDevice | null>> {
  return async (_dispatch, _getState, { push, keyValueStorage, crashReporter }) => {
    const hasPrompted = await readJson<boolean>(keyValueStorage, HAS_PROMPTED_STORAGE_KEY);
    if (!hasPrompted) {
      await keyValueStorage
        .setItem(HAS_PROMPTED_STORAGE_KEY, 'true')
        .catch(crashReporter.captureException);
    }
    return push.register({ canPrompt: !hasPrompted, channels: PUSH_CHANNELS });
  };
}

/** Gives the server this phone's token, unless the session already has it. Never rejects. */
export function registerPush(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const sessionToken = httpClient.getToken();
    // The permission dialog and the requests can outlast the session.
    const isSameSession = (): boolean =>
      selectHasValidSession(getState()) && httpClient.getToken() === sessionToken;

    try {
      const device = await dispatch(requestDevice());
      if (!isSameSession()) return;
      if (device === null) {
        dispatch(pushRefused());
      } else if (device.token !== selectRegisteredPushToken(getState())) {
        await dispatch(
          api.endpoints.registerPushDevice.initiate({ pushRegistrationInput: device }),
        ).unwrap();
        if (isSameSession()) dispatch(pushRegistered(device.token));
      }
    } catch {
      if (isSameSession()) dispatch(pushFailed());
    }
  };
}

export function setPushTopicEnabled(topic: PushTopic, isEnabled: boolean): AppThunk {
  return (dispatch, getState) => {
    const otherTopics = selectProfile(getState())?.mutedPushTopics.filter(
      (other) => other !== topic,
    );
    if (!otherTopics) return;
    dispatch(updateProfile({ mutedPushTopics: isEnabled ? otherTopics : [...otherTopics, topic] }));
  };
}
