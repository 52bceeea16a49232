import type { ScreenGroup } from '../screenGroup';

export type SpinRoutes = Record<never, never>;

export const spinScreens: ScreenGroup<SpinRoutes> = {};
