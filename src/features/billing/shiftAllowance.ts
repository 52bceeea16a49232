import type { Entitlement, EntitlementStatus } from 'src/api/generated';

export const FREE_SHIFT_LIMIT = 14;

export interface ShiftAllowance {
  status: EntitlementStatus;
  shiftCount: number;
  /** How many shifts may be added. `Infinity` with a trial or plan. */
  remainingShiftCount: number;
}

export function hasUnlimitedShifts(status: EntitlementStatus): boolean {
  return status === 'trial' || status === 'active';
}

/** A cached entitlement holds until it expires. One that was never fetched is the free plan. */
function getCurrentStatus(entitlement: Entitlement | undefined, nowMs: number): EntitlementStatus {
  if (!entitlement?.expiresAt) return entitlement?.status ?? 'none';
  return Date.parse(entitlement.expiresAt) <= nowMs ? 'expired' : entitlement.status;
}

export function calculateShiftAllowance(
  entitlement: Entitlement | undefined,
  shiftCount: number,
  nowMs: number,
): ShiftAllowance {
  const status = getCurrentStatus(entitlement, nowMs);
  const freeShiftCount = status === 'none' ? Math.max(0, FREE_SHIFT_LIMIT - shiftCount) : 0;
  return {
    status,
    shiftCount,
    remainingShiftCount: hasUnlimitedShifts(status) ? Infinity : freeShiftCount,
  };
}
