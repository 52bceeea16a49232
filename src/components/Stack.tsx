import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from 'src/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space along the parent's axis. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: StackProps): ReactNode {
  const layout: FlexStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  wrap,
  align = 'center',
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactNode {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...stackProps} />;
}
