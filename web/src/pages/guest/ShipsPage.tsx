import { SearchX, Ship } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type { Vessel } from 'src/api/generated';
import {
  filterVessels,
  groupVesselsByDay,
  searchVessels,
  VESSEL_FILTERS,
  type VesselFilter,
} from 'src/features/ships/vesselList';
import { formatRelativeDate } from 'src/utils/plainDate';
import { formatCount } from 'src/utils/text';
import { Button } from 'web/components/Button';
import { EmptyState } from 'web/components/EmptyState';
import { Page, Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { SearchField } from 'web/components/SearchField';
import { SegmentedControl } from 'web/components/SegmentedControl';
import { FeedPill } from 'web/features/ships/FeedPill';
import { ShipsViewSwitch } from 'web/features/ships/ShipsViewSwitch';
import { useTerminalsById } from 'web/features/ships/useTerminalsById';
import { useVesselsQuery } from 'web/features/ships/useVesselsQuery';
import { VesselRows } from 'web/features/ships/VesselRows';
import { useToday } from 'web/hooks/useNow';

export function ShipsPage(): ReactNode {
  const today = useToday();
  const terminalsById = useTerminalsById();
  const vesselsQuery = useVesselsQuery();
  const [filter, setFilter] = useState<VesselFilter>('all');
  const [searchText, setSearchText] = useState('');

  function clearFilters(): void {
    setFilter('all');
    setSearchText('');
  }

  function renderVessels(vessels: Vessel[]): ReactNode {
    if (vessels.length === 0) {
      const message = 'None is in port or due soon. The calendar looks further ahead.';
      return <EmptyState icon={Ship} title="No ships" message={message} />;
    }
    const matches = searchVessels(filterVessels(vessels, filter), searchText, terminalsById);
    if (matches.length === 0) {
      return (
        <EmptyState icon={SearchX} title="No matches" message="No ship fits that right now.">
          <Button onClick={clearFilters}>Show all ships</Button>
        </EmptyState>
      );
    }
    return groupVesselsByDay(matches, today).map(({ date, vessels: vesselsOfDay }) => (
      <Section
        key={date}
        title={formatRelativeDate(date, today)}
        detail={formatCount(vesselsOfDay.length, 'ship')}
      >
        <div className="card list">
          <VesselRows vessels={vesselsOfDay} date={date} />
        </div>
      </Section>
    ));
  }

  return (
    <Page
      title="Ships"
      description="Inbound, at berth, outbound and scheduled."
      actions={<ShipsViewSwitch path="/ships" />}
    >
      <div className="split">
        <div className="stack sticky-panel filter-panel">
          <SearchField label="Ship or terminal" value={searchText} onChange={setSearchText} />
          <SegmentedControl
            label="Status"
            appearance="chips"
            options={VESSEL_FILTERS}
            value={filter}
            onChange={setFilter}
          />
          {vesselsQuery.currentData && (
            <div>
              <FeedPill lastMessageAt={vesselsQuery.currentData.lastFeedMessageAt} />
            </div>
          )}
        </div>
        <div className="stack">
          <QueryBoundary query={vesselsQuery}>
            {({ vessels }) => renderVessels(vessels)}
          </QueryBoundary>
        </div>
      </div>
    </Page>
  );
}
