import type { ScreenGroup } from '../screenGroup';

export type CommunityRoutes = Record<never, never>;

export const communityScreens: ScreenGroup<CommunityRoutes> = {};
