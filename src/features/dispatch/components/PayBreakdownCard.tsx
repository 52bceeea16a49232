import type { ReactNode } from 'react';

import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Text } from 'src/components/Text';
import { formatMoney } from 'src/utils/money';

import type { JobPay } from '../jobPay';

export function PayBreakdownCard({ pay }: { pay: JobPay }): ReactNode {
  return (
    <CardList>
      {pay.lines.map(({ label, detail, amountCents }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={detail}
          trailing={
            <Text variant="row" isTabular>
              {formatMoney(amountCents)}
            </Text>
          }
        />
      ))}
      <ListRow
        title="Total"
        trailing={<Text variant="value">{formatMoney(pay.grossCents)}</Text>}
      />
    </CardList>
  );
}
