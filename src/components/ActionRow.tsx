import type { ReactNode } from 'react';

import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { type ConfirmedAction, useConfirmedAction } from './useConfirmedAction';

interface ActionRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  action: ConfirmedAction;
}

/** A row with one button, which has the action's `confirmLabel`. */
export function ActionRow({ action, ...rowProps }: ActionRowProps): ReactNode {
  const { startAction, isRunning } = useConfirmedAction(action);

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Button
          variant="plain"
          isCompact
          label={action.confirmLabel}
          isLoading={isRunning}
          onPress={startAction}
        />
      }
    />
  );
}
