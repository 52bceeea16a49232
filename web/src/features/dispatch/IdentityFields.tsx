import type { ReactNode } from 'react';

import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { formatLongDate, isPlainDate } from 'src/utils/plainDate';
import { TextField } from 'web/components/forms/Field';
import { createOptions, SegmentedControl } from 'web/components/SegmentedControl';

import { type BoardIdentity, SESSION_OPTIONS } from './boardIdentity';

interface IdentityFieldsProps {
  identity: BoardIdentity;
  onChange: (identity: BoardIdentity) => void;
}

export function IdentityFields({ identity, onChange }: IdentityFieldsProps): ReactNode {
  const isDateValid = isPlainDate(identity.date);

  return (
    <div className="card form-row">
      <TextField
        label="Date"
        type="date"
        hint={isDateValid ? formatLongDate(identity.date) : undefined}
        error={isDateValid ? undefined : 'Enter a full date.'}
        value={identity.date}
        onChange={(event) => onChange({ ...identity, date: event.target.value })}
      />
      <div className="field">
        <strong className="field-label">Dispatch</strong>
        <SegmentedControl
          label="Dispatch"
          options={SESSION_OPTIONS}
          value={identity.session}
          onChange={(session) => onChange({ ...identity, session })}
        />
      </div>
      <div className="field">
        <strong className="field-label">Version</strong>
        <SegmentedControl
          label="Version"
          options={createOptions(BOARD_KIND_LABELS)}
          value={identity.kind}
          onChange={(kind) => onChange({ ...identity, kind })}
        />
      </div>
    </div>
  );
}
