import { MapScreen } from 'src/screens/MapScreen';
import { ShipCalendarScreen } from 'src/screens/ShipCalendarScreen';
import { ShipProfileScreen } from 'src/screens/ShipProfileScreen';
import type { PlainDate } from 'src/utils/plainDate';

import type { ScreenGroup } from '../screenGroup';

export type ShipRoutes = {
  Map: { vesselId?: string } | undefined;
  ShipCalendar: { date?: PlainDate } | undefined;
  ShipProfile: { vesselId: string };
};

export const shipScreens: ScreenGroup<ShipRoutes> = {
  Map: { component: MapScreen, path: 'map', guestAccess: 'allowed', hasHorizontalDrag: true },
  ShipCalendar: { component: ShipCalendarScreen, path: 'ship-calendar', guestAccess: 'allowed' },
  ShipProfile: { component: ShipProfileScreen, path: 'ships/:vesselId', guestAccess: 'allowed' },
};
