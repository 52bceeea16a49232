import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from 'src/components/Button';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';

import { WrongPassphraseError } from '../errors';
import { type CreatePassphraseThunk, usePassphraseTask } from '../usePassphraseTask';
import { IconHeading, type IconHeadingProps } from './IconHeading';
import { PassphraseField } from './PassphraseField';
import { TaskFooter } from './TaskFooter';

interface CurrentPassphraseFormProps {
  title: string;
  heading: IconHeadingProps;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  /** The way on for a worker who cannot give the passphrase. */
  alternative: ButtonProps;
  createThunk: CreatePassphraseThunk;
  onSuccess: () => void;
}

/** The screen that asks for the existing passphrase. */
export function CurrentPassphraseForm({
  title,
  heading,
  submitButton,
  alternative,
  createThunk,
  onSuccess,
}: CurrentPassphraseFormProps): ReactNode {
  const [passphrase, setPassphrase] = useState('');
  const { fraction, error, clearError, runTask } = usePassphraseTask(createThunk);
  const isRunning = fraction !== null;
  const isPassphraseWrong = error instanceof WrongPassphraseError;

  async function submitForm(): Promise<void> {
    if (passphrase !== '' && (await runTask(passphrase))) onSuccess();
  }

  return (
    <Screen
      title={title}
      isForm
      footer={
        <TaskFooter
          {...submitButton}
          onPress={submitForm}
          isDisabled={passphrase === ''}
          progressLabel="Checking your passphrase. This takes a few seconds."
          fraction={fraction}
          error={isPassphraseWrong ? null : error}
        />
      }
    >
      <ScrollContent>
        <IconHeading {...heading} />
        <PassphraseField
          label="Passphrase"
          error={isPassphraseWrong ? error.message : undefined}
          value={passphrase}
          onChangeText={(text) => {
            setPassphrase(text);
            clearError();
          }}
          editable={!isRunning}
          autoComplete="current-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Button variant="plain" isDisabled={isRunning} {...alternative} />
      </ScrollContent>
    </Screen>
  );
}
