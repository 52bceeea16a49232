import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from 'src/components/Pill';
import { Touchable } from 'src/components/Touchable';
import { spacing } from 'src/theme/tokens';

import { useBackupStatus } from '../useBackupStatus';

export function BackupStatusPill(): ReactNode {
  const navigation = useNavigation();
  const status = useBackupStatus();
  if (!status) return null;

  return (
    <Touchable
      aria-label={status.label}
      accessibilityHint="Opens Backup"
      onPress={() => navigation.navigate('Backup')}
      style={styles.target}
    >
      <Pill label={status.label} tone={status.tone} icon={status.icon} />
    </Touchable>
  );
}

// The negative margin keeps a full-size touch target from making its row taller.
const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -spacing.md },
});
