import { useEffect } from 'react';

import { useAppDispatch } from 'src/hooks/redux';

import { stopPlayback } from './playbackThunks';

/** Mounted once per account. Tapes are for signed-in workers, so playback ends with it. */
export function usePlaybackLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(stopPlayback()), [dispatch]);
}
