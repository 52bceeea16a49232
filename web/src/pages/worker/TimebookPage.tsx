import { CloudOff, Download, LockKeyhole, Printer } from 'lucide-react';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { flushSync } from 'react-dom';

import { useGetBackupQuery } from 'src/api/generated';
import type { CloudTimebook } from 'src/features/backup/readCloudTimebook';
import { createTimebookCsv, getCsvFileName } from 'src/features/csv/exportCsv';
import { priceShifts } from 'src/features/timebook/pricedShifts';
import { formatCount } from 'src/utils/text';
import { Banner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { EmptyState } from 'web/components/EmptyState';
import { Page } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { createOptions, SegmentedControl } from 'web/components/SegmentedControl';
import { YearStepper } from 'web/components/Stepper';
import { useAccount } from 'web/features/auth/account';
import { selectIsSessionExpired } from 'web/features/auth/sessionSlice';
import { PayWeeks } from 'web/features/timebook/PayWeeks';
import { UnlockCard } from 'web/features/timebook/UnlockCard';
import { YearStatement } from 'web/features/timebook/YearStatement';
import { useAppSelector } from 'web/hooks/redux';
import { useToday } from 'web/hooks/useNow';
import { downloadTextFile } from 'web/utils/download';

const VIEW_LABELS = { weeks: 'Pay weeks', statement: 'Year statement' };

export function TimebookPage(): ReactNode {
  // The new key drops the decrypted shifts when this browser is signed out from another device.
  return <Timebook key={String(useAppSelector(selectIsSessionExpired))} />;
}

function Timebook(): ReactNode {
  const backupQuery = useGetBackupQuery();
  // The decrypted shifts live in this state and nowhere else.
  const [timebook, setTimebook] = useState<CloudTimebook>();

  useEffect(() => {
    // Otherwise the Back button could restore the unlocked page from the browser's cache.
    const lockTimebook = (): void => flushSync(() => setTimebook(undefined));
    addEventListener('pagehide', lockTimebook);
    return () => removeEventListener('pagehide', lockTimebook);
  }, []);

  if (timebook) {
    return <UnlockedTimebook timebook={timebook} onLock={() => setTimebook(undefined)} />;
  }
  return (
    <Page title="Timebook">
      <QueryBoundary query={backupQuery}>
        {({ cloudCopy }) =>
          cloudCopy ? (
            <UnlockCard shiftCount={cloudCopy.shiftCount} onUnlock={setTimebook} />
          ) : (
            <EmptyState
              icon={CloudOff}
              title="Your timebook is only on your phone"
              message="Turn on backup in the app’s Settings. Then you can read, print and export it here."
            />
          )
        }
      </QueryBoundary>
    </Page>
  );
}

interface UnlockedTimebookProps {
  timebook: CloudTimebook;
  onLock: () => void;
}

function UnlockedTimebook({ timebook, onLock }: UnlockedTimebookProps): ReactNode {
  const today = useToday();
  const { tables, profile } = useAccount();
  const { shifts, unreadableCount } = timebook;
  const pricedShifts = useMemo(
    () => priceShifts(shifts, tables, profile.isHolidayPayEnabled),
    [shifts, tables, profile.isHolidayPayEnabled],
  );
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('weeks');
  const [year, setYear] = useState((pricedShifts[0]?.shift.date ?? today).slice(0, 4));
  const View = view === 'weeks' ? PayWeeks : YearStatement;

  return (
    <Page
      title="Timebook"
      description="Your backup as it was when you unlocked it. Add and edit shifts in the app."
      actions={
        <>
          <Button
            variant="tinted"
            icon={Download}
            disabled={shifts.length === 0}
            onClick={() =>
              downloadTextFile(getCsvFileName(today), createTimebookCsv(shifts, tables))
            }
          >
            Export CSV
          </Button>
          <Button icon={LockKeyhole} onClick={onLock}>
            Lock
          </Button>
        </>
      }
    >
      {unreadableCount > 0 && (
        <Banner tone="warning">
          The totals leave out {formatCount(unreadableCount, 'record')} that could not be read.
        </Banner>
      )}
      <div className="row toolbar">
        <SegmentedControl
          label="View"
          options={createOptions(VIEW_LABELS)}
          value={view}
          onChange={setView}
        />
        <YearStepper year={year} onChange={setYear} />
        {view === 'statement' && (
          <Button variant="primary" icon={Printer} onClick={() => print()}>
            Print
          </Button>
        )}
      </div>
      <View pricedShifts={pricedShifts} year={year} />
    </Page>
  );
}
