import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { selectRecordsLoadStatus } from 'src/features/records/recordsSlice';
import { loadRecords } from 'src/features/records/recordsThunks';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';

interface RecordsBoundaryProps {
  /** Puts the loading and error states in a stack screen's frame. A tab has its own. */
  screenTitle?: string;
  children: ReactNode;
}

/** Mounts `children` once the timebook has been read from the phone. */
export function RecordsBoundary({ screenTitle, children }: RecordsBoundaryProps): ReactNode {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectRecordsLoadStatus);
  if (loadStatus === 'ready') return children;

  const content = (
    <ScrollContent>
      {loadStatus === 'loading' ? (
        <Skeleton hasSummary />
      ) : (
        <EmptyState
          icon={CircleAlert}
          title="Your timebook did not open"
          message="Nothing was deleted. If your phone’s storage is full, free some space and retry."
          action={{ label: 'Retry', onPress: () => void dispatch(loadRecords()) }}
        />
      )}
    </ScrollContent>
  );
  return screenTitle ? <Screen title={screenTitle}>{content}</Screen> : content;
}
