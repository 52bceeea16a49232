import type {
  Holiday,
  JobCode,
  PayPeriod,
  ReferenceData,
  Premium,
  Terminal,
} from 'src/api/generated';
import type { ShiftType } from 'src/features/records/types';
import type { PlainDate } from 'src/utils/plainDate';

/** The reference data, indexed for lookups in loops over the whole timebook. */
export interface PayTables {
  jobCodesByCode: ReadonlyMap<string, JobCode>;
  terminalsById: ReadonlyMap<string, Terminal>;
  holidaysByDate: ReadonlyMap<PlainDate, Holiday>;
  premiums: Record<Premium['dayType'], Partial<Record<ShiftType, Premium>>>;
  payPeriods: readonly PayPeriod[];
}

export function createPayTables(referenceData: ReferenceData): PayTables {
  const premiums: PayTables['premiums'] = { weekday: {}, weekendOrHoliday: {} };
  for (const premium of referenceData.premiums) {
    premiums[premium.dayType][premium.shiftType] = premium;
  }
  return {
    jobCodesByCode: new Map(referenceData.jobCodes.map((jobCode) => [jobCode.code, jobCode])),
    terminalsById: new Map(referenceData.terminals.map((terminal) => [terminal.id, terminal])),
    holidaysByDate: new Map(referenceData.holidays.map((holiday) => [holiday.date, holiday])),
    premiums,
    payPeriods: referenceData.payPeriods,
  };
}

export function getJobTitle(tables: PayTables, code: string): string {
  return tables.jobCodesByCode.get(code)?.title ?? code;
}

const STANDARD_HOOT_MINUTES = 300;

/** The usual length of a shift. A hoot is 5 hours without overtime, whatever the job. */
export function getStandardHours(
  jobCode: JobCode | undefined,
  shiftType: ShiftType,
): { minutes: number; otMinutes: number } {
  if (shiftType === 'Hoot') return { minutes: STANDARD_HOOT_MINUTES, otMinutes: 0 };
  return { minutes: jobCode?.standardMinutes ?? 480, otMinutes: jobCode?.standardOtMinutes ?? 0 };
}
