import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from 'src/components/Button';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { TextField } from 'src/components/TextField';
import { WorkNumberField } from 'src/features/profile/components/ProfileFields';
import { MAX_LABEL_LENGTH, useWatchItemForm } from 'src/features/watchList/useWatchItemForm';
import { useWatchList } from 'src/features/watchList/useWatchList';
import type { RootScreenProps } from 'src/navigation/routes';

export function WatchItemFormScreen({ route }: RootScreenProps<'WatchItemForm'>): ReactNode {
  const item = useWatchList().currentData?.find(({ id }) => id === route.params?.itemId);
  const { values, errors, isSaving, changeValue, submitForm } = useWatchItemForm(item);
  const labelRef = useRef<TextInput>(null);

  return (
    <Screen
      isForm
      title={item ? 'Rename' : 'Watch a number'}
      footer={
        <Button
          label={item ? 'Save name' : 'Add to watch list'}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        {!item && (
          <WorkNumberField
            autoFocus
            value={values.workNumber}
            error={errors.workNumber}
            onChangeText={(text) => changeValue('workNumber', text)}
            onSubmitEditing={() => labelRef.current?.focus()}
          />
        )}
        <TextField
          ref={labelRef}
          label="Name"
          hint="Only you see this."
          autoFocus={Boolean(item)}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_LABEL_LENGTH}
          value={values.label}
          error={errors.label}
          onChangeText={(text) => changeValue('label', text)}
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
