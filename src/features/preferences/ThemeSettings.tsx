import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { IconButton } from 'src/components/IconButton';
import { Section } from 'src/components/SectionHeader';
import { type Segment, SegmentedControl } from 'src/components/SegmentedControl';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useTheme } from 'src/theme/theme';

import { selectThemeChoice, type ThemeChoice, updatePreferences } from './preferencesSlice';

const THEME_SEGMENTS: Segment<ThemeChoice>[] = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function ThemeSettings(): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        segments={THEME_SEGMENTS}
        value={useAppSelector(selectThemeChoice)}
        onChange={(theme) => dispatch(updatePreferences({ theme }))}
      />
    </Section>
  );
}

export function ThemeSwitchButton(): ReactNode {
  const dispatch = useAppDispatch();
  const otherScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';

  return (
    <IconButton
      icon={otherScheme === 'light' ? Sun : Moon}
      label={`Switch to the ${otherScheme} theme`}
      onPress={() => dispatch(updatePreferences({ theme: otherScheme }))}
    />
  );
}
