import { useNavigation } from '@react-navigation/native';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';

import { api } from 'src/api/generated';
import { ListRow } from 'src/components/ListRow';
import { TintedIconTile } from 'src/components/Tile';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useToday } from 'src/hooks/useNow';
import type { PlainDate } from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';

import { isInPortOn } from '../callCalendar';
import { useTerminalsById } from '../useShipData';
import { formatShipTime } from '../vesselText';

interface JobShipRowProps {
  vesselName: string;
  terminalId: string;
  /** The board's date, which picks the call whose sailing time is shown. Defaults to today. */
  date?: PlainDate;
}

/** A job's ship. It links to the profile if the ship is known. */
export function JobShipRow({ vesselName, terminalId, date }: JobShipRowProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const terminal = useTerminalsById().get(terminalId);
  const profile = useCachedQuery(api.endpoints.findVesselByName, { name: vesselName }).currentData;
  const depart = profile?.calls.find((call) => isInPortOn(call, date ?? today))?.depart;

  return (
    <ListRow
      leading={<TintedIconTile icon={Ship} tint={terminal?.color} />}
      title={formatShipName(vesselName)}
      subtitle={joinDetails(
        terminal?.name ?? terminalId,
        depart && `sails ${formatShipTime(depart, today)}`,
      )}
      onPress={
        profile ? () => navigation.navigate('ShipProfile', { vesselId: profile.id }) : undefined
      }
    />
  );
}
