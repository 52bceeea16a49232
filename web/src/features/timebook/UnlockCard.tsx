import { LockKeyhole } from 'lucide-react';
import { type ReactNode, type SubmitEvent, useState } from 'react';

import { api } from 'src/api/generated';
import { type CloudTimebook, readCloudTimebook } from 'src/features/backup/readCloudTimebook';
import { getErrorMessage, UserFacingError } from 'src/services/apiError';
import { formatCount } from 'src/utils/text';
import { Button } from 'web/components/Button';
import { TextField } from 'web/components/forms/Field';
import { ProgressBar } from 'web/components/ProgressBar';
import { useAppDispatch } from 'web/hooks/redux';
import { useAsyncAction } from 'web/hooks/useAsyncAction';
import type { AppThunk } from 'web/store/createStore';

const UNCACHED = { subscribe: false, forceRefetch: true };

/** A plain thunk, so that neither the passphrase nor a decrypted record enters the store. */
function decryptTimebook(
  passphrase: string,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<CloudTimebook>> {
  return async (dispatch) => {
    const backupRequest = api.endpoints.getBackup.initiate(undefined, UNCACHED);
    const { userId, cloudCopy } = await dispatch(backupRequest).unwrap();
    if (!cloudCopy) throw new UserFacingError('Backup is off for this account.');

    return readCloudTimebook({
      userId,
      passphrase,
      cloudCopy,
      onProgress,
      pullRecords: (page) => dispatch(api.endpoints.pullRecords.initiate(page, UNCACHED)).unwrap(),
    });
  };
}

interface UnlockCardProps {
  shiftCount: number;
  onUnlock: (timebook: CloudTimebook) => void;
}

export function UnlockCard({ shiftCount, onUnlock }: UnlockCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const [passphrase, setPassphrase] = useState('');
  const [progress, setProgress] = useState(0);
  const { isWorking, error, runAction } = useAsyncAction();

  function submitPassphrase(event: SubmitEvent): void {
    event.preventDefault();
    setProgress(0);
    void runAction(async () => onUnlock(await dispatch(decryptTimebook(passphrase, setProgress))));
  }

  return (
    <form className="card prompt-card" onSubmit={submitPassphrase}>
      <span className="empty-state-icon">
        <LockKeyhole size={32} />
      </span>
      <div>
        <h2 className="value">Unlock {formatCount(shiftCount, 'shift')}</h2>
        <p className="muted">
          They are decrypted here, in your browser. Your passphrase is neither sent nor saved, and
          leaving this page locks them again.
        </p>
      </div>
      <TextField
        label="Passphrase"
        hint="Forgot it? A phone that is already unlocked can set a new one."
        type="password"
        autoComplete="off"
        autoFocus
        value={passphrase}
        error={error ? getErrorMessage(error) : undefined}
        onChange={(event) => setPassphrase(event.target.value)}
      />
      {isWorking && <ProgressBar label="Unlocking" fraction={progress} />}
      <Button type="submit" variant="primary" disabled={passphrase === ''} isWorking={isWorking}>
        Unlock
      </Button>
    </form>
  );
}
