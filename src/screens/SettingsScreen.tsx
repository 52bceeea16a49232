import Constants from 'expo-constants';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from 'src/components/Button';
import { Card, CardList } from 'src/components/Card';
import { useConfirm } from 'src/components/ConfirmDialog';
import { ListRow } from 'src/components/ListRow';
import { Logo } from 'src/components/Logo';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { showErrorToast } from 'src/components/Toast';
import { AccountSettings } from 'src/features/account/AccountSettings';
import { selectIsSignedIn } from 'src/features/auth/authSlice';
import { signOut } from 'src/features/auth/authThunks';
import { selectWaitingChangeCount } from 'src/features/backup/backupSlice';
import { BackupSettingsRow } from 'src/features/backup/components/BackupSettingsRow';
import { PlanSettingsRow } from 'src/features/billing/components/PlanSettingsRow';
import { ThemeSettings } from 'src/features/preferences/ThemeSettings';
import { AccountRow } from 'src/features/profile/components/AccountRow';
import { ProfileSettings } from 'src/features/profile/components/ProfileSettings';
import { NotificationsSettingsRow } from 'src/features/push/components/NotificationsSettingsRow';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import { INDEPENDENCE_STATEMENT } from 'src/utils/independence';
import { formatCount } from 'src/utils/text';

export function SettingsScreen(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <Screen title="Settings">
      <ScrollContent>
        <AccountRow />
        <ProfileSettings />
        {isSignedIn && (
          <Section title="App">
            <CardList>
              <NotificationsSettingsRow />
              <BackupSettingsRow />
              <PlanSettingsRow />
            </CardList>
          </Section>
        )}
        <ThemeSettings />
        {isSignedIn && <AccountSettings />}
        <AboutSection />
        {isSignedIn && <SignOutButton />}
      </ScrollContent>
    </Screen>
  );
}

function AboutSection(): ReactNode {
  const { httpClient } = useServices();

  return (
    <Section title="About">
      <Card>
        <Row gap="sm">
          <Logo size={28} />
          <Text variant="row">Tideflats {Constants.expoConfig?.version}</Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {INDEPENDENCE_STATEMENT} Pay figures are estimates before taxes.
        </Text>
      </Card>
      <CardList>
        <ListRow
          role="link"
          leading={<IconTile icon={ShieldCheck} />}
          title="Privacy"
          subtitle="What Tideflats stores, and what it cannot see"
          onPress={() => Linking.openURL(`${httpClient.baseUrl}/privacy`).catch(showErrorToast)}
        />
      </CardList>
    </Section>
  );
}

function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const waitingChangeCount = useAppSelector(selectWaitingChangeCount);

  async function confirmSignOut(): Promise<void> {
    const waitingNotice =
      waitingChangeCount > 0
        ? `Not backed up yet: ${formatCount(waitingChangeCount, 'change')}. `
        : '';
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: `${waitingNotice}Your timebook stays on this phone and is here when you sign in again.`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await dispatch(signOut()).catch(showErrorToast);
  }

  return <Button variant="outline" icon={LogOut} label="Sign out" onPress={confirmSignOut} />;
}
