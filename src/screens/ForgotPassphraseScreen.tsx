import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Text } from 'src/components/Text';
import { IconHeading } from 'src/features/backup/components/IconHeading';
import type { RootScreenProps } from 'src/navigation/routes';
import { spacing } from 'src/theme/tokens';

export function ForgotPassphraseScreen({
  navigation,
}: RootScreenProps<'ForgotPassphrase'>): ReactNode {
  return (
    <Screen title="Forgot passphrase">
      <ScrollContent>
        <IconHeading
          icon={LifeBuoy}
          title="Two ways forward"
          message="We never see your passphrase, so we can’t send it to you or open your backup."
        />
        <Card style={styles.option}>
          <Text role="heading" variant="row">
            Still have your old phone?
          </Text>
          <Text color="textMuted">
            On that phone, open Settings, then Backup, then Change passphrase. It doesn’t ask for
            the old one, and you keep every shift.
          </Text>
          <Button
            label="Enter the new passphrase"
            onPress={() => navigation.replace('UnlockBackup')}
          />
        </Card>
        <Card style={styles.option}>
          <Text role="heading" variant="row">
            No other phone?
          </Text>
          <Text color="textMuted">
            Start a new backup with a new passphrase. Shifts that are only in the old backup are
            lost.
          </Text>
          <Button
            variant="danger"
            label="Start a new backup"
            onPress={() => navigation.replace('ResetBackup')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ option: { gap: spacing.md } });
