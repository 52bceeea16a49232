import type { ComponentType } from 'react';
import { Navigate, type RouteObject } from 'react-router';

import { AccountGate } from './features/auth/AccountGate';
import { DeskLayout } from './layout/DeskLayout';
import { SiteLayout } from './layout/SiteLayout';
import type * as deskPages from './pages/desk';
import { AccountDeletedPage, ErrorPage, NotFoundPage } from './pages/guest/FallbackPages';
import { HomePage } from './pages/guest/HomePage';
import { PrivacyPage } from './pages/guest/PrivacyPage';
import { ShipCalendarPage } from './pages/guest/ShipCalendarPage';
import { ShipsPage } from './pages/guest/ShipsPage';
import { AccountPage } from './pages/worker/AccountPage';
import { AlertsPage } from './pages/worker/AlertsPage';
import { DispatchPage } from './pages/worker/DispatchPage';
import { SpinsPage } from './pages/worker/SpinsPage';
import { TapesPage } from './pages/worker/TapesPage';

/** Loads a page's script when its path is first opened. */
function createLazyRoute(path: string, load: () => Promise<ComponentType>): RouteObject {
  // The router would render nothing for a `load` that rejects.
  const loadPage = (): Promise<ComponentType> => load().catch(() => ErrorPage);
  return { path, lazy: { Component: loadPage }, HydrateFallback: () => null };
}

function createDeskRoute(path: string, name: keyof typeof deskPages): RouteObject {
  return createLazyRoute(path, async () => (await import('./pages/desk'))[name]);
}

const workerRoutes: RouteObject[] = [
  { path: 'my', element: <Navigate to="/my/dispatch" replace /> },
  { path: 'my/dispatch', Component: DispatchPage },
  { path: 'my/tapes', Component: TapesPage },
  { path: 'my/spins', Component: SpinsPage },
  { path: 'my/alerts', Component: AlertsPage },
  { path: 'my/account', Component: AccountPage },
  createLazyRoute(
    'my/timebook',
    async () => (await import('./pages/worker/TimebookPage')).TimebookPage,
  ),
];

const deskRoutes: RouteObject[] = [
  createDeskRoute('', 'OverviewPage'),
  createDeskRoute('boards', 'BoardsPage'),
  createDeskRoute('boards/new', 'PublishBoardPage'),
  createDeskRoute('boards/:boardId', 'CorrectBoardPage'),
  createDeskRoute('tapes', 'DeskTapesPage'),
  createDeskRoute('tapes/new', 'UploadTapePage'),
  createDeskRoute('tapes/:tapeId', 'CorrectTapePage'),
  createDeskRoute('pick-times', 'PickTimesPage'),
  createDeskRoute('uploads/:uploadName?', 'UploadsPage'),
  createDeskRoute('alerts', 'DeskAlertsPage'),
  createDeskRoute('announcements', 'AnnouncementsPage'),
  createDeskRoute('documents', 'DocumentsPage'),
  createDeskRoute('contacts', 'ContactsPage'),
  createDeskRoute('ship-calls', 'ShipCallsPage'),
  createDeskRoute('ship-profiles', 'ShipProfilesPage'),
  createDeskRoute('terminals', 'TerminalsPage'),
  createDeskRoute('map-features', 'MapFeaturesPage'),
  createDeskRoute('job-codes', 'JobCodesPage'),
  createDeskRoute('job-codes/:code', 'JobRatesPage'),
  createDeskRoute('premiums', 'PremiumsPage'),
  createDeskRoute('holidays', 'HolidaysPage'),
  createDeskRoute('pay-periods', 'PayPeriodsPage'),
  createDeskRoute('dispatch-times', 'DispatchTimesPage'),
  createDeskRoute('moderation', 'ModerationPage'),
  createDeskRoute('editors', 'EditorsPage'),
  createDeskRoute('audit-log', 'AuditLogPage'),
];

// The API shares this origin and takes precedence, so no page may use one of its paths.
export const routes: RouteObject[] = [
  {
    Component: SiteLayout,
    children: [
      {
        ErrorBoundary: ErrorPage,
        children: [
          { index: true, Component: HomePage },
          { path: 'ships', Component: ShipsPage },
          { path: 'ships/calendar', Component: ShipCalendarPage },
          { path: 'privacy', Component: PrivacyPage },
          { path: 'account-deleted', Component: AccountDeletedPage },
          {
            Component: AccountGate,
            children: [
              ...workerRoutes,
              { path: 'desk', Component: DeskLayout, children: deskRoutes },
            ],
          },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
];
