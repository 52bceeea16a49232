import { type ReactNode, useState } from 'react';

import { Button } from 'src/components/Button';
import { Sheet } from 'src/components/Sheet';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';

import { selectProfile, updateProfile } from '../profileState';
import { getWorkNumberError } from '../workNumber';
import { WorkNumberField } from './ProfileFields';

/** Changes or removes the saved work number. Render it only while it is open. */
export function WorkNumberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const savedNumber = useAppSelector(selectProfile)?.workNumber;
  const [text, setText] = useState(savedNumber ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getWorkNumberError(text);

  function saveWorkNumber(workNumber: string | null): void {
    dispatch(updateProfile({ workNumber }));
    onClose();
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (!error) saveWorkNumber(text.trim());
  }

  return (
    <Sheet title="Your work number" isVisible onClose={onClose}>
      <WorkNumberField
        autoFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        hint="Spins opens on this number."
        error={hasSubmitted ? error : undefined}
      />
      <Button label="Save number" onPress={submitForm} />
      {savedNumber ? (
        <Button variant="plain" label="Remove number" onPress={() => saveWorkNumber(null)} />
      ) : null}
    </Sheet>
  );
}
