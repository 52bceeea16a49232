import type { ReactNode } from 'react';

import type { Terminal, VesselList } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { Card, CardList } from 'src/components/Card';
import { QueryBoundary } from 'src/components/QueryBoundary';
import { Section } from 'src/components/SectionHeader';
import { Text } from 'src/components/Text';
import { FeedAge } from 'src/features/ships/components/FeedAge';
import { VesselRow } from 'src/features/ships/components/ShipRow';
import { groupBy } from 'src/utils/collections';

import { FEATURE_LABELS, type FeatureItem, type ShipItem } from '../mapItems';
import { FeatureRow } from './MapPanel';

interface MarkerListProps {
  query: QueryState<VesselList>;
  ships: ShipItem[];
  features: FeatureItem[];
  terminalsById: ReadonlyMap<string | null, Terminal>;
  nowMs: number;
}

/** Everything that the map would show, for when it cannot, and for screen readers. */
export function MarkerList({
  query,
  ships,
  features,
  terminalsById,
  nowMs,
}: MarkerListProps): ReactNode {
  return (
    <>
      <QueryBoundary query={query}>
        {({ lastFeedMessageAt }) => (
          <Section title="Ships with a position" detail={String(ships.length)}>
            {ships.length === 0 && (
              <Card>
                <Text color="textMuted">No ship is in range. The Ships tab has the schedule.</Text>
              </Card>
            )}
            <CardList>
              {ships.map(({ id, vessel }) => (
                <VesselRow
                  key={id}
                  vessel={vessel}
                  terminal={terminalsById.get(vessel.terminalId)}
                  nowMs={nowMs}
                />
              ))}
            </CardList>
            <FeedAge lastFeedMessageAt={lastFeedMessageAt} nowMs={nowMs} />
          </Section>
        )}
      </QueryBoundary>
      {[...groupBy(features, ({ kind }) => kind)].map(([kind, items]) => (
        <Section key={kind} title={FEATURE_LABELS[kind].plural} detail={String(items.length)}>
          <CardList>
            {items.map((item) => (
              <FeatureRow key={item.id} item={item} />
            ))}
          </CardList>
        </Section>
      ))}
    </>
  );
}
