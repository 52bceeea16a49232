import type { ScreenGroup } from '../screenGroup';

export type TapeRoutes = Record<never, never>;

export const tapeScreens: ScreenGroup<TapeRoutes> = {};
