import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { createStylesHook } from 'src/theme/theme';

import { Text, type TextProps } from './Text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export function HighlightedText({
  segments,
  ...textProps
}: TextProps & { segments: readonly TextSegment[] }): ReactNode {
  const styles = useStyles();

  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <NativeText key={index} style={isMatch && styles.match}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { fontWeight: '700', color: colors.accent, backgroundColor: colors.accentSubtle },
}));
