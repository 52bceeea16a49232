import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getFieldError } from 'src/services/apiError';

import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { DiscardDialog, LeavePrompt } from '../ConfirmDialog';
import { Dialog } from '../Dialog';
import { DefinedField, type FormTexts } from './DefinedField';
import type { FieldDefinition, FieldDefinitions } from './fields';

interface FormDialogProps<Values> {
  title: string;
  description?: string;
  fields: FieldDefinitions<Values>;
  initialValues?: Partial<NoInfer<Values>>;
  submitLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onSubmit: (values: Values) => Promise<unknown>;
  onClose: () => void;
}

export function FormDialog<Values extends object>({
  title,
  description,
  fields,
  initialValues = {},
  submitLabel = 'Save',
  isDestructive,
  onSubmit,
  onClose,
}: FormDialogProps<Values>): ReactNode {
  const definitions = Object.entries<FieldDefinition<unknown>>(fields);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [submitError, setSubmitError] = useState<unknown>();
  const { control, handleSubmit, setError, formState } = useForm<FormTexts>({
    defaultValues: Object.fromEntries(
      definitions.map(([name, definition]) => {
        const value = initialValues[name as keyof Values];
        return [name, value === undefined ? '' : definition.format(value)];
      }),
    ),
  });
  const { isDirty, isSubmitting } = formState;

  async function submitTexts(texts: FormTexts): Promise<void> {
    const values = Object.fromEntries(
      definitions.map(([name, definition]) => [name, definition.parse(texts[name]?.trim() ?? '')]),
    );
    setSubmitError(undefined);
    try {
      await onSubmit(values as Values);
      onClose();
    } catch (error) {
      const refusedNames = Object.keys(fields).filter((name) => getFieldError(error, name));
      for (const [index, name] of refusedNames.entries()) {
        setError(name, { message: getFieldError(error, name) }, { shouldFocus: index === 0 });
      }
      if (refusedNames.length === 0) setSubmitError(error);
    }
  }

  function requestClose(): void {
    // A request cannot be taken back, and its result needs this dialog.
    if (isSubmitting) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Dialog title={title} onClose={requestClose}>
      {description && <p className="muted">{description}</p>}
      <form className="form" noValidate onSubmit={handleSubmit(submitTexts)}>
        {definitions.map(([name, definition]) => (
          <DefinedField key={name} name={name} definition={definition} formControl={control} />
        ))}
        <ErrorBanner error={submitError} />
        <div className="row end">
          <Button disabled={isSubmitting} onClick={requestClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isWorking={isSubmitting}
          >
            {submitLabel}
          </Button>
        </div>
      </form>
      {isDirty && !isSubmitting && <LeavePrompt />}
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
