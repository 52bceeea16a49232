import type { ReactNode } from 'react';

import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import type { ColorName } from 'src/theme/tokens';
import { formatMoney } from 'src/utils/money';

export function formatPayAmount(amountCents: number | null | undefined): string {
  return typeof amountCents === 'number' ? formatMoney(amountCents) : 'No rate';
}

interface RowAmountProps {
  /** Without it, the row shows "No rate". */
  amountCents: number | null | undefined;
  caption: string;
  captionColor?: ColorName;
}

/** The amount at the end of a list row, over its caption. */
export function RowAmount({ amountCents, caption, captionColor }: RowAmountProps): ReactNode {
  const color = typeof amountCents === 'number' ? 'text' : 'warning';

  return (
    <Column align="flex-end">
      <Text variant="row" color={color} isTabular maxFontSizeMultiplier={1.3}>
        {formatPayAmount(amountCents)}
      </Text>
      <Text variant="caption" color={captionColor ?? 'textMuted'} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Column>
  );
}
