import type { ReactNode } from 'react';

import { Text } from 'src/components/Text';
import { Tile } from 'src/components/Tile';
import { formatShortWeekday, getDayOfMonth, type PlainDate } from 'src/utils/plainDate';

export function DateTile({ date }: { date: PlainDate }): ReactNode {
  return (
    <Tile>
      <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.3}>
        {formatShortWeekday(date)}
      </Text>
      <Text variant="row" isTabular maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </Text>
    </Tile>
  );
}
