import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { ReportReason } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { ListRow } from 'src/components/ListRow';

import { REPORT_REASONS } from '../reportReasons';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps): ReactNode {
  return (
    <CardList>
      {(Object.keys(REPORT_REASONS) as ReportReason[]).map((reason) => (
        <ListRow
          key={reason}
          role="radio"
          aria-checked={reason === value}
          title={REPORT_REASONS[reason].label}
          subtitle={REPORT_REASONS[reason].description}
          hasChevron={false}
          trailing={
            <Icon
              icon={reason === value ? CircleCheck : Circle}
              size={22}
              color={reason === value ? 'accent' : 'textMuted'}
            />
          }
          onPress={() => onChange(reason)}
        />
      ))}
    </CardList>
  );
}
