import { AlertsScreen } from 'src/screens/AlertsScreen';
import { ContactsScreen } from 'src/screens/ContactsScreen';
import { DocumentScreen } from 'src/screens/DocumentScreen';
import { NoticeScreen } from 'src/screens/NoticeScreen';
import { NotificationsScreen } from 'src/screens/NotificationsScreen';
import { RulesScreen } from 'src/screens/RulesScreen';

import type { ScreenGroup } from '../screenGroup';

export type NoticeRoutes = {
  Alerts: undefined;
  Notice: { noticeId: string };
  Notifications: undefined;
  Rules: undefined;
  Document: { documentId: string; searchText?: string; blockIndex?: number };
  Contacts: undefined;
};

const alertsPrompt = {
  screenTitle: 'Alerts',
  title: 'Hear it first',
  message: 'Sign in for gate alerts, closures, hoots and low tides, and a push for each new board.',
};

const rulesPrompt = {
  screenTitle: 'Rules',
  title: 'The rules in your pocket',
  message: 'Sign in to search the working rules, the contract and the safety code, even offline.',
};

export const noticeScreens: ScreenGroup<NoticeRoutes> = {
  Alerts: { component: AlertsScreen, path: 'alerts', guestAccess: alertsPrompt },
  Notice: { component: NoticeScreen, path: 'notices/:noticeId', guestAccess: alertsPrompt },
  Notifications: {
    component: NotificationsScreen,
    path: 'notifications',
    guestAccess: { ...alertsPrompt, screenTitle: 'Notifications' },
  },
  Rules: { component: RulesScreen, path: 'rules', guestAccess: rulesPrompt },
  Document: { component: DocumentScreen, path: 'rules/:documentId', guestAccess: rulesPrompt },
  Contacts: {
    component: ContactsScreen,
    path: 'contacts',
    guestAccess: {
      screenTitle: 'Contacts',
      title: 'Reach your officers',
      message: 'Sign in to call or write to officers and committees.',
    },
  },
};
