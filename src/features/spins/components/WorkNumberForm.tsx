import { type ReactNode, useState } from 'react';

import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { WorkNumberField } from 'src/features/profile/components/ProfileFields';
import { updateProfile } from 'src/features/profile/profileState';
import { getWorkNumberError } from 'src/features/profile/workNumber';
import { useAppDispatch } from 'src/hooks/redux';
import { playSuccessHaptic } from 'src/services/haptics';

export function WorkNumberForm(): ReactNode {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getWorkNumberError(text);

  function submitForm(): void {
    setHasSubmitted(true);
    if (error) return;
    dispatch(updateProfile({ workNumber: text.trim() }));
    playSuccessHaptic();
  }

  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <Text role="heading" variant="title">
            Find your spin
          </Text>
          <Text color="textMuted">Save your number once. Your week is here every time after.</Text>
        </Column>
        <WorkNumberField
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitForm}
          error={hasSubmitted ? error : undefined}
        />
        <Button label="Show my spins" onPress={submitForm} />
      </Column>
    </Card>
  );
}
