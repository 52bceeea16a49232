import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import {
  type SignedInDevice,
  useListSignedInDevicesQuery,
  useSignOutDeviceMutation,
} from 'src/api/generated';
import { ActionRow } from 'src/components/ActionRow';
import { Card, CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Skeleton } from 'src/components/Skeleton';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { formatTimeAgo } from 'src/utils/portTime';

export function DevicesScreen(): ReactNode {
  const devicesQuery = useListSignedInDevicesQuery();

  return (
    <Screen title="Signed-in devices">
      <ScrollContent onRefresh={devicesQuery.refetch}>
        <StaleBanner query={devicesQuery} subject="Devices" />
        <QueryBoundary query={devicesQuery} skeleton={<Skeleton rowCount={2} />}>
          {(devices) => <DeviceSections devices={devices} />}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

function DeviceSections({ devices }: { devices: SignedInDevice[] }): ReactNode {
  const currentDevice = devices.find((device) => device.isCurrent);
  const otherDevices = devices.filter((device) => !device.isCurrent);

  return (
    <>
      {currentDevice && (
        <Section title="This phone">
          <CardList>
            <ListRow
              leading={<IconTile icon={Smartphone} />}
              title={currentDevice.deviceName}
              subtitle={`Signed in ${formatTimeAgo(currentDevice.createdAt)}`}
            />
          </CardList>
        </Section>
      )}
      <Section title="Other phones and browsers">
        {otherDevices.length === 0 ? (
          <Card>
            <Text color="textMuted">You are not signed in anywhere else.</Text>
          </Card>
        ) : (
          <CardList>
            {otherDevices.map((device) => (
              <OtherDeviceRow key={device.id} device={device} />
            ))}
          </CardList>
        )}
      </Section>
    </>
  );
}

function OtherDeviceRow({ device }: { device: SignedInDevice }): ReactNode {
  const [signOutDevice] = useSignOutDeviceMutation();

  return (
    <ActionRow
      leading={<IconTile icon={MonitorSmartphone} color="textMuted" />}
      title={device.deviceName}
      subtitle={`Active ${formatTimeAgo(device.lastSeenAt)}`}
      action={{
        title: `Sign out ${device.deviceName}?`,
        message:
          'It stops getting boards, alerts and backups. A timebook that is on it stays there.',
        confirmLabel: 'Sign out',
        isDestructive: true,
        successMessage: 'Device signed out',
        run: () => signOutDevice({ sessionId: device.id }).unwrap(),
      }}
    />
  );
}
