import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  useAddWatchItemMutation,
  useRenameWatchItemMutation,
  type WatchItem,
} from 'src/api/generated';
import { showErrorToast } from 'src/components/Toast';
import { useDiscardPrompt } from 'src/components/useDiscardPrompt';
import { getWorkNumberError } from 'src/features/profile/workNumber';
import { getFieldError } from 'src/services/apiError';
import { playSuccessHaptic } from 'src/services/haptics';

export const MAX_LABEL_LENGTH = 40;

interface WatchItemValues {
  workNumber: string;
  label: string;
}

interface WatchItemForm {
  values: WatchItemValues;
  errors: Partial<WatchItemValues>;
  isSaving: boolean;
  changeValue(name: keyof WatchItemValues, text: string): void;
  submitForm(): Promise<void>;
}

/** Renames `item`, or without one adds a number. */
export function useWatchItemForm(item: WatchItem | undefined): WatchItemForm {
  const navigation = useNavigation();
  const [addWatchItem, addition] = useAddWatchItemMutation();
  const [renameWatchItem, renaming] = useRenameWatchItemMutation();
  const [initialValues] = useState({
    workNumber: item?.workNumber ?? '',
    label: item?.label ?? '',
  });
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<WatchItemForm['errors']>({});
  const markSaved = useDiscardPrompt(
    values.workNumber !== initialValues.workNumber || values.label !== initialValues.label,
  );
  const isSaving = addition.isLoading || renaming.isLoading;

  async function submitForm(): Promise<void> {
    const workNumber = values.workNumber.trim();
    const label = values.label.trim();
    const newErrors = {
      workNumber: getWorkNumberError(workNumber),
      label: label ? undefined : 'Type a name, so you know whose number this is.',
    };
    setErrors(newErrors);
    if (newErrors.workNumber || newErrors.label || isSaving) return;

    const { error } = await (item
      ? renameWatchItem({ itemId: item.id, watchItemUpdate: { label } })
      : addWatchItem({ watchItemInput: { workNumber, label } }));
    const workNumberError = getFieldError(error, 'workNumber');
    if (workNumberError) return setErrors({ workNumber: workNumberError });
    if (error) return showErrorToast(error);

    playSuccessHaptic();
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    values,
    errors,
    isSaving,
    submitForm,
    changeValue(name, text) {
      setValues((current) => ({ ...current, [name]: text }));
      setErrors((current) => ({ ...current, [name]: undefined }));
    },
  };
}
