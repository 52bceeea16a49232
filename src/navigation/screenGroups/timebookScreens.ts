import type { ScreenGroup } from '../screenGroup';

export type TimebookRoutes = Record<never, never>;

export const timebookScreens: ScreenGroup<TimebookRoutes> = {};
