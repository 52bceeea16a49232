import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { useUpdateProfileMutation } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { ListRow } from 'src/components/ListRow';
import { Sheet } from 'src/components/Sheet';
import { TextField } from 'src/components/TextField';
import { IconTile } from 'src/components/Tile';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';
import { getErrorMessage } from 'src/services/apiError';

import { MAX_DISPLAY_NAME_LENGTH } from '../messageSchema';
import { DISPLAY_NAME_FIELD_PROPS } from './MessageFields';

/** The change is not queued offline, because the server may refuse the name. */
export function DisplayNameRow(): ReactNode {
  const savedName = useAppSelector(selectProfile)?.displayName ?? '';
  const [editedName, setEditedName] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const displayName = editedName ?? savedName;

  async function saveName(): Promise<void> {
    const result = await updateProfile({ profileUpdate: { displayName } });
    if (!result.error) setIsEditing(false);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={UserRound} />}
        title="Name on your posts"
        subtitle={savedName || 'Not chosen yet'}
        onPress={() => setIsEditing(true)}
      />
      <Sheet title="Name on your posts" isVisible={isEditing} onClose={() => setIsEditing(false)}>
        <TextField
          {...DISPLAY_NAME_FIELD_PROPS}
          autoFocus
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          value={displayName}
          onChangeText={setEditedName}
          error={error && getErrorMessage(error)}
        />
        <Button
          label="Save"
          isDisabled={!displayName.trim()}
          isLoading={isLoading}
          onPress={saveName}
        />
      </Sheet>
    </>
  );
}
