import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { CardSegment } from './Card';
import { SectionHeader } from './SectionHeader';

export interface RowGroup<Row> {
  key: string;
  title: string;
  detail?: string;
  rows: readonly Row[];
}

export type GroupedItem<Row> =
  | { type: 'header'; key: string; title: string; detail?: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

type GroupedListProps<Row> = Pick<
  FlashListProps<GroupedItem<Row>>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
>;

/** The props with which a virtualised list draws each group as a heading over one card. */
export function createGroupedListProps<Row extends { id: string }>(
  groups: readonly RowGroup<Row>[],
  renderRow: (row: Row) => ReactNode,
): GroupedListProps<Row> {
  return {
    data: groups.flatMap(({ rows, ...header }): GroupedItem<Row>[] => [
      { type: 'header', ...header },
      ...rows.map((row, index) => ({
        type: 'row' as const,
        key: row.id,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]),
    renderItem: ({ item }) =>
      item.type === 'header' ? (
        <SectionHeader title={item.title} detail={item.detail} />
      ) : (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {renderRow(item.row)}
        </CardSegment>
      ),
    keyExtractor: (item) => `${item.type}:${item.key}`,
    getItemType: (item) => item.type,
  };
}
