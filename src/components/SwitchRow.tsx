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
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={value ? colors.onAccentFill : colors.textMuted}
          trackColor={{ false: colors.border, true: colors.accentFill }}
        />
      }
    />
  );
}
