import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { spacing } from 'src/theme/tokens';

import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { type ConfirmedAction, useConfirmedAction } from './useConfirmedAction';

interface ActionRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  action: ConfirmedAction;
}

/** A row with one button, which has the action's `confirmLabel`. */
export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactNode {
  const { startAction, isRunning } = useConfirmedAction(action);
  const isStacked = useIsNarrow();
  const button = (
    <Button
      variant={isStacked ? 'secondary' : 'plain'}
      isCompact
      label={action.confirmLabel}
      isLoading={isRunning}
      onPress={startAction}
      style={isStacked && styles.stackedButton}
    />
  );

  return (
    <>
      <ListRow {...rowProps} trailing={!isStacked && button} />
      {isStacked && button}
    </>
  );
}

const styles = StyleSheet.create({
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
