import type { ScreenGroup } from '../screenGroup';

export type ShipRoutes = Record<never, never>;

export const shipScreens: ScreenGroup<ShipRoutes> = {};
