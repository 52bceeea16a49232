import type { ScreenGroup } from '../screenGroup';

export type AccountRoutes = Record<never, never>;

export const accountScreens: ScreenGroup<AccountRoutes> = {};
