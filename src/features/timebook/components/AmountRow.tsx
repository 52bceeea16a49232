import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from 'src/components/ListRow';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { type ColorName, spacing } from 'src/theme/tokens';
import type { PlainDate } from 'src/utils/plainDate';

import { formatPayAmount } from '../formatTotals';
import { DateTile } from './DateTile';

interface AmountRowProps extends Omit<ListRowProps, 'leading' | 'trailing'> {
  date: PlainDate;
  /** Without it, the row shows "No rate". */
  amountCents: number | null | undefined;
  caption: string;
  captionColor?: ColorName;
}

/** A dated list row that ends in an amount. On a narrow screen the amount moves under the title. */
export function AmountRow(props: AmountRowProps): ReactNode {
  const { date, amountCents, caption, captionColor, titleBadge, ...rowProps } = props;
  const isStacked = useIsNarrow();

  const amount = (
    <>
      <Text variant="row" color={typeof amountCents === 'number' ? 'text' : 'warning'} isTabular>
        {formatPayAmount(amountCents)}
      </Text>
      <Text variant="caption" color={captionColor ?? 'textMuted'}>
        {caption}
      </Text>
    </>
  );

  return (
    <ListRow
      {...rowProps}
      leading={<DateTile date={date} />}
      titleBadge={
        <>
          {titleBadge}
          {isStacked && (
            <Row wrap style={styles.stackedAmount}>
              {amount}
            </Row>
          )}
        </>
      }
      trailing={!isStacked && <Column align="flex-end">{amount}</Column>}
    />
  );
}

const styles = StyleSheet.create({ stackedAmount: { width: '100%', columnGap: spacing.sm } });
