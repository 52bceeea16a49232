import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { type Segment, SegmentedControl } from 'src/components/SegmentedControl';
import { Column } from 'src/components/Stack';
import { AlertList } from 'src/features/alerts/components/AlertList';
import { PushStatusBanner } from 'src/features/push/components/PushStatusBanner';
import { PushToggles } from 'src/features/push/components/PushToggles';
import { spacing } from 'src/theme/tokens';

type AlertsSection = 'latest' | 'notifications';

const SECTIONS: Segment<AlertsSection>[] = [
  { value: 'latest', label: 'Latest' },
  { value: 'notifications', label: 'Notifications' },
];

export function AlertsScreen(): ReactNode {
  const [section, setSection] = useState<AlertsSection>('latest');

  return (
    <Screen title="Alerts">
      <Column gap="md" style={styles.controls}>
        <SegmentedControl label="Show" segments={SECTIONS} value={section} onChange={setSection} />
        <PushStatusBanner />
      </Column>
      {section === 'latest' ? (
        <AlertList onOpenSettings={() => setSection('notifications')} />
      ) : (
        <ScrollContent>
          <PushToggles />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
