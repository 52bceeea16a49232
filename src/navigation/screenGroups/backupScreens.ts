import type { ScreenGroup } from '../screenGroup';

export type BackupRoutes = Record<never, never>;

export const backupScreens: ScreenGroup<BackupRoutes> = {};
