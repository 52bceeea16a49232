import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { api } from 'src/api/generated';
import { selectHasValidSession } from 'src/features/auth/authSlice';
import { selectProfile } from 'src/features/profile/profileState';
import { selectIsRealtimeConnected } from 'src/features/realtime/realtimeSlice';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useRetryCount } from 'src/hooks/useRetryCount';
import { useServices } from 'src/hooks/useServices';

import { pushReset, selectPushStatus } from './pushSlice';
import { registerPush } from './pushThunks';

/** Keeps this phone registered, and opens the board or notice of a tapped notification. */
export function usePush(): void {
  usePushRegistration();
  usePushListeners();
}

function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const hasValidSession = useAppSelector(selectHasValidSession);
  // The permission dialog waits until the worker has finished setting up.
  const isOnboarded = useAppSelector((state) => Boolean(selectProfile(state)?.workerClass));
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isServerReachable = useAppSelector(selectIsRealtimeConnected);
  const retryCount = useRetryCount(useAppSelector(selectPushStatus) === 'failed' && isOnline);

  // A registration ends with its session, so the next session has to register again.
  useEffect(() => {
    if (!hasValidSession) dispatch(pushReset());
  }, [dispatch, hasValidSession]);

  // Permission and token can change in the background, and a better signal is a reason to retry.
  useEffect(() => {
    if (hasValidSession && isOnboarded && isForeground) void dispatch(registerPush());
  }, [
    dispatch,
    hasValidSession,
    isOnboarded,
    isForeground,
    isOnline,
    isServerReachable,
    retryCount,
  ]);
}

function usePushListeners(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(
    () =>
      push.onReceive(({ noticeId }) =>
        dispatch(api.util.invalidateTags([noticeId ? 'Notices' : 'Boards'])),
      ),
    [dispatch, push],
  );

  useEffect(
    () =>
      push.onOpen(({ boardId, noticeId }) => {
        if (boardId) {
          navigation.navigate('Board', { boardId });
        } else if (noticeId) {
          navigation.navigate('Notice', { noticeId });
        } else {
          const newestBoard = { screen: 'Tabs', params: { screen: 'Dispatch' } } as const;
          navigation.navigate('Home', newestBoard, { pop: true });
        }
      }),
    [navigation, push],
  );
}
