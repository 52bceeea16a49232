import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Banner } from 'src/components/Banner';
import { Button, type ButtonProps } from 'src/components/Button';
import { ProgressBar } from 'src/components/ProgressBar';
import { Text } from 'src/components/Text';
import { getErrorMessage } from 'src/services/apiError';

interface TaskFooterProps extends ButtonProps {
  progressLabel: string;
  /** Null unless the task is running. */
  fraction: number | null;
  error: unknown;
}

/** A passphrase form's button, under its progress or its error. */
export function TaskFooter({
  progressLabel,
  fraction,
  error,
  ...buttonProps
}: TaskFooterProps): ReactNode {
  return (
    <>
      {fraction !== null && (
        <>
          <Text variant="caption" color="textMuted">
            {progressLabel}
          </Text>
          <ProgressBar label={progressLabel} fraction={fraction} />
        </>
      )}
      {error ? <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} /> : null}
      <Button isLoading={fraction !== null} {...buttonProps} />
    </>
  );
}
