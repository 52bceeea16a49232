import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { selectIsSessionExpired, selectIsSignedIn } from 'src/features/auth/authSlice';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';

/** Moves between screens when the state of the account calls for it. */
export function useAccountNavigation(): void {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [wasSetupUnfinishedAtStart] = useState(useAppSelector(selectProfile)?.workerClass === null);
  const wasSignedInRef = useRef(isSignedIn);

  useEffect(() => {
    if (wasSetupUnfinishedAtStart) navigation.navigate('ProfileSetup');
  }, [navigation, wasSetupUnfinishedAtStart]);

  useEffect(() => {
    if (isSessionExpired) navigation.navigate('SignIn');
  }, [navigation, isSessionExpired]);

  useEffect(() => {
    if (wasSignedInRef.current && !isSignedIn) navigation.reset({ routes: [{ name: 'Home' }] });
    wasSignedInRef.current = isSignedIn;
  }, [navigation, isSignedIn]);
}
