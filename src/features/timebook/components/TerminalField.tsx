import type { ReactNode } from 'react';

import { Chip } from 'src/components/Chip';
import { Field } from 'src/components/Field';
import { Row } from 'src/components/Stack';
import { selectReferenceData } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';

interface TerminalFieldProps {
  /** An empty string is no terminal. Pressing the selected chip clears it. */
  value: string;
  onChange: (terminalId: string) => void;
}

/** The chips wrap, because a row that scrolls would hide a terminal that was filled in. */
export function TerminalField({ value, onChange }: TerminalFieldProps): ReactNode {
  const { terminals } = useAppSelector(selectReferenceData);

  return (
    <Field label="Terminal">
      <Row wrap gap="sm" role="radiogroup" aria-label="Terminal">
        {terminals.map(({ id, shortName, color }) => (
          <Chip
            key={id}
            label={shortName}
            dotColor={color}
            isSelected={id === value}
            onPress={() => onChange(id === value ? '' : id)}
          />
        ))}
      </Row>
    </Field>
  );
}
