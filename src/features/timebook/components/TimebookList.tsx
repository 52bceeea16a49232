import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from 'src/components/Button';
import { CardSegment } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from 'src/components/FloatingButton';
import { ListContent } from 'src/components/ScrollContent';
import { SearchField } from 'src/components/SearchField';
import { ShortcutRow } from 'src/components/ShortcutRow';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { DuplicateShiftPrompt } from 'src/features/backup/components/DuplicateShiftPrompt';
import { RestoreBanner } from 'src/features/backup/components/RestoreBanner';
import { PlanLimitBanner } from 'src/features/billing/components/PlanLimitBanner';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { formatCount, joinDetails } from 'src/utils/text';

import { formatTotals } from '../formatTotals';
import { groupIntoPayWeeks } from '../payWeeks';
import { sumShifts } from '../pricedShifts';
import { createShiftSearch } from '../searchShifts';
import { createTimebookItems } from '../timebookItems';
import { usePayWeeks, usePricedShifts } from '../usePricedShifts';
import { CurrentWeekCard } from './CurrentWeekCard';
import { PayWeekHeader } from './PayWeekHeader';
import { ShiftRow } from './ShiftRow';

function TimebookOverview(): ReactNode {
  const { navigate } = useNavigation();

  return (
    <>
      <CurrentWeekCard />
      <ShortcutRow
        shortcuts={[
          { label: 'Stats', icon: ChartColumn, onPress: () => navigate('Stats') },
          { label: 'Paydays', icon: Wallet, onPress: () => navigate('Payroll') },
          { label: 'CSV', icon: ArrowUpDown, onPress: () => navigate('ImportExport') },
        ]}
      />
      <RestoreBanner />
      <PlanLimitBanner />
      <DuplicateShiftPrompt />
    </>
  );
}

export function TimebookList(): ReactNode {
  const tables = useAppSelector(selectPayTables);
  const pricedShifts = usePricedShifts();
  const allWeeks = usePayWeeks();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const query = useDeferredValue(searchText.trim());

  const searchShifts = useMemo(
    () => createShiftSearch(pricedShifts, tables),
    [pricedShifts, tables],
  );
  const matches = useMemo(() => (query ? searchShifts(query) : null), [searchShifts, query]);
  const items = useMemo(
    () => createTimebookItems(matches ? groupIntoPayWeeks(matches, tables) : allWeeks),
    [matches, allWeeks, tables],
  );

  const isSearching = isSearchFocused || searchText !== '';

  function cancelSearch(): void {
    Keyboard.dismiss();
    setIsSearchFocused(false);
    setSearchText('');
  }

  // The overview makes way for the results, which the keyboard would otherwise cover.
  const header = (
    <Column gap="md">
      {!isSearching && <TimebookOverview />}
      <Row gap="xs">
        <Column fill>
          <SearchField
            aria-label="Search by job, ship or note"
            placeholder="Job, ship or note"
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
          />
        </Column>
        {isSearching && <Button variant="plain" isCompact label="Cancel" onPress={cancelSearch} />}
      </Row>
      {matches?.length ? (
        <Text variant="caption" color="textMuted" aria-live="polite">
          {joinDetails(formatCount(matches.length, 'shift'), formatTotals(sumShifts(matches)))}
        </Text>
      ) : null}
    </Column>
  );

  return (
    <ListContent
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardDismissMode="on-drag"
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No shifts match"
          message="Try a job, a terminal, a ship or a word from a note."
          secondaryAction={{ label: 'Show all shifts', onPress: cancelSearch }}
        />
      }
      renderItem={({ item }) =>
        item.type === 'week' ? (
          <PayWeekHeader week={item.week} today={today} />
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <ShiftRow {...item.pricedShift} />
          </CardSegment>
        )
      }
    />
  );
}
