import { type ReactNode, useState } from 'react';

import { Banner } from 'src/components/Banner';
import { Card, CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useDebouncedValue } from 'src/hooks/useDebouncedValue';

import { selectPendingProfileChanges, selectProfile, updateProfile } from '../profileState';
import { DefaultShiftField, HolidayPayRow, WorkerClassField } from './ProfileFields';
import { WorkNumberSheet } from './WorkNumberSheet';

const PENDING_NOTICE_DELAY_MS = 2_000;

export function ProfileSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const hasPendingChanges = useAppSelector(selectPendingProfileChanges) !== null;
  const isSendOverdue = useDebouncedValue(hasPendingChanges, PENDING_NOTICE_DELAY_MS);
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  if (!profile) return null;

  return (
    <Section title="Work">
      <Card>
        <Column gap="md">
          <WorkerClassField
            value={profile.workerClass}
            onChange={(workerClass) => dispatch(updateProfile({ workerClass }))}
          />
          <DefaultShiftField
            value={profile.defaultShift}
            onChange={(defaultShift) => dispatch(updateProfile({ defaultShift }))}
          />
        </Column>
      </Card>
      <CardList>
        <ListRow
          title="Work number"
          trailing={<Text color="textMuted">{profile.workNumber ?? 'Not set'}</Text>}
          onPress={() => setIsEditingNumber(true)}
        />
        <HolidayPayRow
          value={profile.isHolidayPayEnabled}
          onChange={(isHolidayPayEnabled) => dispatch(updateProfile({ isHolidayPayEnabled }))}
        />
      </CardList>
      {hasPendingChanges && isSendOverdue && (
        <Banner message="Saved on this phone. Your changes go out when you are back online." />
      )}
      {isEditingNumber && <WorkNumberSheet onClose={() => setIsEditingNumber(false)} />}
    </Section>
  );
}
