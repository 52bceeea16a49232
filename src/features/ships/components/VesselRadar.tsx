import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import SearchX from 'lucide-react-native/icons/search-x';
import Ship from 'lucide-react-native/icons/ship';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Vessel } from 'src/api/generated';
import { CardSegment } from 'src/components/Card';
import { Chip, ChipRow } from 'src/components/Chip';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { ListContent } from 'src/components/ScrollContent';
import { SearchField } from 'src/components/SearchField';
import { SectionHeader } from 'src/components/SectionHeader';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { Column, Row } from 'src/components/Stack';
import { useNow } from 'src/hooks/useNow';
import { spacing } from 'src/theme/tokens';
import { formatRelativeDate, type PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { CLOCK_INTERVAL_MS, useTerminalsById, useVesselList } from '../useShipData';
import {
  filterVessels,
  groupVesselsByDay,
  searchVessels,
  VESSEL_FILTERS,
  type VesselFilter,
} from '../vesselList';
import { FeedAge } from './FeedAge';
import { VesselRow } from './ShipRow';

const EMPTY_TITLES: Record<VesselFilter, string> = {
  all: 'No ships listed',
  inbound: 'No ships inbound',
  at_berth: 'No ships at berth',
  outbound: 'No ships outbound',
  scheduled: 'No ships scheduled',
  cruise: 'No cruise ships due',
};

interface RadarItem {
  vessel: Vessel;
  date: PlainDate;
  isFirst: boolean;
  isLast: boolean;
}

export function VesselRadar(): ReactNode {
  const navigation = useNavigation();
  const query = useVesselList();
  const terminalsById = useTerminalsById();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<VesselFilter>('all');

  const list = query.currentData;
  const today = getPortDate(nowMs);
  const matches = searchVessels(list?.vessels ?? [], searchText, terminalsById);
  const items = groupVesselsByDay(filterVessels(matches, filter), today).flatMap(
    ({ date, vessels }) =>
      vessels.map<RadarItem>((vessel, index) => ({
        vessel,
        date,
        isFirst: index === 0,
        isLast: index === vessels.length - 1,
      })),
  );
  const openCalendar = (): void => navigation.navigate('ShipCalendar');
  const isSearching = searchText.trim() !== '';

  function showAllShips(): void {
    setSearchText('');
    setFilter('all');
  }

  const header = (
    <Column gap="md" style={items.length === 0 && styles.headerWithoutItems}>
      <StaleBanner query={query} subject="Ships" />
      <ShortcutRow
        shortcuts={[
          { label: 'Map', icon: MapIcon, onPress: () => navigation.navigate('Map') },
          { label: 'Calendar', icon: CalendarDays, onPress: openCalendar },
        ]}
      />
      <SearchField placeholder="Ship or terminal" value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        {VESSEL_FILTERS.map(({ value, label }) => (
          <Chip
            key={value}
            label={list ? `${label} ${filterVessels(matches, value).length}` : label}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </Column>
  );

  const emptyState = (
    <QueryBoundary query={query}>
      {({ vessels }) => (
        <EmptyState
          icon={isSearching ? SearchX : Ship}
          title={isSearching ? 'No matching ships' : EMPTY_TITLES[filter]}
          message="This list runs two weeks ahead. The calendar has the calls after that."
          action={
            vessels.length > 0
              ? { label: 'Show all ships', onPress: showAllShips }
              : { label: 'Open the calendar', onPress: openCalendar }
          }
        />
      )}
    </QueryBoundary>
  );

  return (
    <ListContent
      data={items}
      keyExtractor={({ vessel }) => vessel.id}
      keyboardDismissMode="on-drag"
      onRefresh={query.refetch}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { vessel, date, isFirst, isLast }, index }) => (
        <>
          {isFirst && (
            <Row wrap align="flex-end" justify="space-between">
              <SectionHeader title={formatRelativeDate(date, today)} />
              {index === 0 && list && (
                <Column style={styles.feedAge}>
                  <FeedAge lastFeedMessageAt={list.lastFeedMessageAt} nowMs={nowMs} />
                </Column>
              )}
            </Row>
          )}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <VesselRow
              vessel={vessel}
              terminal={terminalsById.get(vessel.terminalId)}
              nowMs={nowMs}
              date={date}
            />
          </CardSegment>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  headerWithoutItems: { marginBottom: spacing.md },
  feedAge: { flexShrink: 1, minHeight: 22, justifyContent: 'center', marginBottom: spacing.sm },
});
