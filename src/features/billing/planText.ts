import type { Entitlement } from 'src/api/generated';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import { formatInteger } from 'src/utils/text';

import { FREE_SHIFT_LIMIT, type ShiftAllowance } from './shiftAllowance';

export function describePlan(
  entitlement: Entitlement | undefined,
  { status, shiftCount }: ShiftAllowance,
): { title: string; detail: string } {
  if (!entitlement?.expiresAt) {
    const detail =
      shiftCount > FREE_SHIFT_LIMIT
        ? `All ${FREE_SHIFT_LIMIT} free shifts used`
        : `${formatInteger(shiftCount)} of ${FREE_SHIFT_LIMIT} free shifts used`;
    return { title: 'Free', detail };
  }

  const date = formatDateWithYear(getPortDate(entitlement.expiresAt));
  if (status === 'expired') {
    const title = entitlement.source === 'trial' ? 'Trial ended' : 'Plan ended';
    return { title, detail: `It ended on ${date}` };
  }
  const title = status === 'trial' ? 'Free trial' : 'Annual plan';
  return { title, detail: `Unlimited shifts until ${date}` };
}
