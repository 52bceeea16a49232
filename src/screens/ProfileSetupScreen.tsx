import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { ShiftType, WorkerClass } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Text } from 'src/components/Text';
import {
  DefaultShiftField,
  HolidayPayRow,
  WorkerClassField,
  WorkNumberField,
} from 'src/features/profile/components/ProfileFields';
import { updateProfile } from 'src/features/profile/profileState';
import { getWorkNumberError } from 'src/features/profile/workNumber';
import { useAppDispatch } from 'src/hooks/redux';
import type { RootScreenProps } from 'src/navigation/routes';

interface SetupValues {
  workerClass: WorkerClass;
  workNumber: string;
  defaultShift: ShiftType;
  isHolidayPayEnabled: boolean;
}

export function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm<SetupValues>({
    defaultValues: { workNumber: '', defaultShift: 'Day', isHolidayPayEnabled: true },
  });
  const workerClass = useWatch({ control, name: 'workerClass' });

  const saveProfile = handleSubmit((values) => {
    dispatch(updateProfile({ ...values, workNumber: values.workNumber.trim() || null }));
    navigation.goBack();
  });

  return (
    <Screen title="About your work" isForm footer={<Button label="Done" onPress={saveProfile} />}>
      <ScrollContent>
        <Text color="textMuted">You can change any of this later in Settings.</Text>
        <Controller
          control={control}
          name="workerClass"
          rules={{ required: 'Pick your class.' }}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <WorkerClassField value={value} onChange={onChange} error={error?.message} />
          )}
        />
        <Controller
          control={control}
          name="workNumber"
          rules={{ validate: (text) => text.trim() === '' || getWorkNumberError(text) }}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <WorkNumberField
              value={value}
              onChangeText={onChange}
              hint="Optional. With it, your spin shows as soon as you open Spins."
              error={error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="defaultShift"
          render={({ field: { value, onChange } }) => (
            <DefaultShiftField value={value} onChange={onChange} />
          )}
        />
        {(workerClass === 'Casual' || workerClass === 'C') && (
          <CardList>
            <Controller
              control={control}
              name="isHolidayPayEnabled"
              render={({ field: { value, onChange } }) => (
                <HolidayPayRow value={value} onChange={onChange} />
              )}
            />
          </CardList>
        )}
      </ScrollContent>
    </Screen>
  );
}
