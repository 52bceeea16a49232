import type { ScreenGroup } from '../screenGroup';

export type NoticeRoutes = Record<never, never>;

export const noticeScreens: ScreenGroup<NoticeRoutes> = {};
