import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from 'src/components/Banner';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { showToast } from 'src/components/Toast';
import { useDiscardPrompt } from 'src/components/useDiscardPrompt';

import { runKeyOperation } from '../backupThunks';
import { MIN_PASSPHRASE_LENGTH } from '../crypto/keys';
import { createNewPassphraseSchema } from '../passphraseSchemas';
import type { KeyOperation } from '../sync/keyOperations';
import { usePassphraseTask } from '../usePassphraseTask';
import { ConfirmationField } from './ConfirmationField';
import { IconHeading, type IconHeadingProps } from './IconHeading';
import { PassphraseField } from './PassphraseField';
import { TaskFooter } from './TaskFooter';

const FORGOTTEN_PASSPHRASE_WARNING =
  'Write it down. If you forget it and lose your phone, nobody can recover your backup, not even us.';

interface NewPassphraseFormProps {
  title: string;
  heading: IconHeadingProps;
  warning?: string;
  /** Marks the operation as destructive: the worker has to type this word. */
  confirmationWord?: string;
  submitLabel: string;
  successMessage: string;
  operation: KeyOperation;
}

/** The screen on which a passphrase is chosen and typed again. */
export function NewPassphraseForm({
  title,
  heading,
  warning = FORGOTTEN_PASSPHRASE_WARNING,
  confirmationWord,
  submitLabel,
  successMessage,
  operation,
}: NewPassphraseFormProps): ReactNode {
  const navigation = useNavigation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createNewPassphraseSchema(confirmationWord)),
    defaultValues: { passphrase: '', repeatedPassphrase: '', confirmation: '' },
  });
  const { fraction, error, runTask } = usePassphraseTask((passphrase, onProgress) =>
    runKeyOperation(operation, passphrase, onProgress),
  );
  const isEditable = fraction === null;
  const allowLeaving = useDiscardPrompt(formState.isDirty && isEditable);

  const submitForm = handleSubmit(async ({ passphrase }) => {
    if (!(await runTask(passphrase))) return;
    showToast({ message: successMessage });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={title}
      isForm
      footer={
        <TaskFooter
          label={submitLabel}
          variant={confirmationWord ? 'danger' : 'primary'}
          onPress={submitForm}
          progressLabel="Securing your backup. This takes a few seconds."
          fraction={fraction}
          error={error}
        />
      }
    >
      <ScrollContent>
        <IconHeading {...heading} />
        <Banner icon={TriangleAlert} tone={heading.tone ?? 'warning'} message={warning} />
        <Controller
          control={control}
          name="passphrase"
          render={({ field, fieldState }) => (
            <PassphraseField
              ref={field.ref}
              label="New passphrase"
              hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Four unrelated words work well.`}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
              editable={isEditable}
              autoComplete="new-password"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('repeatedPassphrase')}
            />
          )}
        />
        <Controller
          control={control}
          name="repeatedPassphrase"
          render={({ field, fieldState }) => (
            <PassphraseField
              ref={field.ref}
              label="Type it again"
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
              editable={isEditable}
              autoComplete="new-password"
              returnKeyType={confirmationWord ? 'next' : 'done'}
              onSubmitEditing={() => (confirmationWord ? setFocus('confirmation') : submitForm())}
            />
          )}
        />
        {confirmationWord && (
          <Controller
            control={control}
            name="confirmation"
            render={({ field, fieldState }) => (
              <ConfirmationField
                ref={field.ref}
                word={confirmationWord}
                error={fieldState.error?.message}
                value={field.value}
                onChangeText={field.onChange}
                editable={isEditable}
              />
            )}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
