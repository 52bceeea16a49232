import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Banner } from 'src/components/Banner';
import { showErrorToast } from 'src/components/Toast';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useServices } from 'src/hooks/useServices';

import { selectPushStatus } from '../pushSlice';
import { registerPush } from '../pushThunks';

/** Says why this phone gets no notifications. Renders nothing while it does. */
export function PushStatusBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const status = useAppSelector(selectPushStatus);
  const isOnline = useIsOnline();
  const retryRegistration = (): Promise<void> => dispatch(registerPush());

  if (status === 'refused') {
    return (
      <Banner
        icon={BellOff}
        message="Notifications are turned off in this phone’s settings."
        action={{
          label: 'Turn on',
          onPress: () => push.openSystemSettings().then(retryRegistration, showErrorToast),
        }}
      />
    );
  }
  // Offline, the check fails even though an earlier registration still stands.
  if (status === 'failed' && isOnline) {
    return (
      <Banner
        icon={BellOff}
        message="Notifications could not be set up, so you may miss some."
        action={{ label: 'Retry', onPress: retryRegistration }}
      />
    );
  }
  return null;
}
