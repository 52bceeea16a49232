import { type ReactNode, useEffect, useState } from 'react';

import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { SwitchRow } from 'src/components/SwitchRow';
import { showErrorToast, showToast } from 'src/components/Toast';
import { selectPushStatus } from 'src/features/push/pushSlice';
import { registerPush } from 'src/features/push/pushThunks';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import type { PushTarget } from 'src/services/push';

import type { FakePush } from '../fakePush';

const TRAY_POLL_INTERVAL_MS = 2_000;
const TRAY_SIZE = 5;

interface SentPush {
  title: string;
  body: string;
  data: PushTarget;
}

/** What the worker process has sent to this phone's token, newest first. */
function useNotificationTray(push: FakePush): SentPush[] {
  const { httpClient } = useServices();
  const [sentPushes, setSentPushes] = useState<SentPush[]>([]);

  useEffect(() => {
    async function loadPushes(): Promise<SentPush[]> {
      const token = await push.getToken();
      return token ? httpClient.sendRequest({ url: '/dev/pushes', params: { token } }) : [];
    }
    const refreshTray = (): void => void loadPushes().then(setSentPushes, () => undefined);
    refreshTray();
    const timer = setInterval(refreshTray, TRAY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [httpClient, push]);

  return sentPushes.slice(-TRAY_SIZE).reverse();
}

export function PushTools(): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const push = services.push as FakePush;
  const status = useAppSelector(selectPushStatus);
  const tray = useNotificationTray(push);

  async function setIsRefused(isRefused: boolean): Promise<void> {
    await push.setIsRefused(isRefused);
    await dispatch(registerPush());
  }

  function publishAlert(): void {
    services.httpClient
      .sendRequest({ method: 'POST', url: '/dev/notices' })
      .then(() => showToast({ message: 'Published a gate alert.' }), showErrorToast);
  }

  return (
    <Section title="Push" detail={`Registration: ${status}`}>
      <ShortcutRow shortcuts={[{ label: 'Publish a gate alert', onPress: publishAlert }]} />
      <CardList>
        <SwitchRow
          title="Refuse registration"
          subtitle="Pushes to this phone are listed below. Tap one to open it."
          value={status === 'refused'}
          onChange={setIsRefused}
        />
        {tray.map(({ title, body, data }) => (
          <ListRow
            key={data.boardId ?? data.noticeId}
            title={title}
            subtitle={body}
            onPress={() => push.openNotification(data)}
          />
        ))}
      </CardList>
    </Section>
  );
}
