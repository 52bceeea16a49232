import type { ShiftInput } from 'src/features/timebook/shiftSchema';
import { ImportExportScreen } from 'src/screens/ImportExportScreen';
import { ManagePlanScreen } from 'src/screens/ManagePlanScreen';
import { PaydayScreen } from 'src/screens/PaydayScreen';
import { PayrollScreen } from 'src/screens/PayrollScreen';
import { PaywallScreen } from 'src/screens/PaywallScreen';
import { ShiftFormScreen } from 'src/screens/ShiftFormScreen';
import { StatsScreen } from 'src/screens/StatsScreen';
import type { PlainDate } from 'src/utils/plainDate';

import type { ScreenGroup } from '../screenGroup';

export interface ShiftFormParams {
  shiftId?: string;
  draft?: Partial<ShiftInput>;
}

export type TimebookRoutes = {
  ShiftForm: ShiftFormParams | undefined;
  Stats: undefined;
  Payroll: undefined;
  Payday: { date: PlainDate };
  ImportExport: undefined;
  /** `nextShiftForm` opens in its place once the worker has a trial or plan. */
  Paywall: { nextShiftForm?: ShiftFormParams } | undefined;
  ManagePlan: undefined;
};

const timebookPrompt = {
  screenTitle: 'Timebook',
  title: 'Keep your own book',
  message: 'Sign in to log shifts, or to bring them in from a CSV file.',
};

const payrollPrompt = {
  screenTitle: 'Payroll calendar',
  title: 'Know what payday brings',
  message: 'Sign in to see the gross to expect on each payday, and your paid holidays.',
};

const planPrompt = {
  screenTitle: 'Plan',
  title: 'Start with 14 free shifts',
  message: 'Sign in to see your plan, or to try unlimited shifts free for 7 days.',
};

export const timebookScreens: ScreenGroup<TimebookRoutes> = {
  ShiftForm: {
    component: ShiftFormScreen,
    path: 'shift',
    isForm: true,
    guestAccess: timebookPrompt,
  },
  Stats: {
    component: StatsScreen,
    path: 'stats',
    guestAccess: {
      screenTitle: 'Stats',
      title: 'Follow your hours',
      message: 'Sign in to track your lineup hours toward 800 and 1,300, and compare years.',
    },
  },
  Payroll: { component: PayrollScreen, path: 'payroll', guestAccess: payrollPrompt },
  Payday: { component: PaydayScreen, path: 'payroll/:date', guestAccess: payrollPrompt },
  ImportExport: {
    component: ImportExportScreen,
    path: 'import-export',
    guestAccess: timebookPrompt,
  },
  Paywall: { component: PaywallScreen, path: 'paywall', isForm: true, guestAccess: planPrompt },
  ManagePlan: { component: ManagePlanScreen, path: 'plan', guestAccess: planPrompt },
};
