import { StackActions, useNavigation } from '@react-navigation/native';

import type { SignInResult } from 'src/api/generated';
import { useAppDispatch } from 'src/hooks/redux';

import { startSession } from './authThunks';

/** Starts the session, then leaves the current screen: to profile set-up if due, or else back. */
export function useFinishSignIn(): (result: SignInResult) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return async (result) => {
    await dispatch(startSession(result));
    if (result.profile.workerClass === null) {
      navigation.dispatch(StackActions.replace('ProfileSetup'));
    } else {
      navigation.goBack();
    }
  };
}
