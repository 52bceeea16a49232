import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from 'src/theme/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          // On iOS it would otherwise align itself to the top of the row.
          style={{ alignSelf: 'center' }}
          thumbColor={value ? colors.switchThumb : colors.textMuted}
          trackColor={{ false: colors.border, true: colors.accent }}
        />
      }
    />
  );
}
