// Drives the phones of one account through steps, and records what their users did.

import { deriveRescuedId } from 'src/features/backup/sync/rescueEdits';
import {
  commitDeletions,
  deleteShift,
  resolveDuplicateShifts,
  savePayStub,
  undoDeleteShift,
} from 'src/features/records/recordsThunks';
import { findConflictingShifts, hasSameDetails } from 'src/features/records/duplicates';
import type { Shift } from 'src/features/records/types';
import { addDays } from 'src/utils/plainDate';

import { createShift } from '../timebookFixtures';
import { runWithClockOffset } from './clock';
import {
  createUnreachableError,
  type Interceptor,
  rejectRequests,
  type SimulatedPhone,
} from './simulatedPhone';
import type { TestAccount } from './testAccount';

export const PHONE_COUNT = 3;

export type EditKind =
  | 'create'
  | 'createCopy'
  | 'edit'
  | 'delete'
  | 'deleteAndUndo'
  | 'deleteWithUndoOpen'
  | 'resolveDuplicate'
  | 'savePayStub';

export type SyncKind =
  | 'sync'
  | 'syncWithDroppedResponse'
  | 'syncWithRestart'
  | 'syncWithConcurrentEdit'
  | 'syncWithConcurrentPush';

export interface Step {
  kind: EditKind | SyncKind | 'toggleNetwork' | 'changeClock' | 'snapshotServer' | 'restoreServer';
  phoneIndex: number;
  /** Selects a shift, a date, a request or an operation, modulo their count. */
  choice: number;
  clockOffsetMs: number;
}

interface Device {
  phone: SimulatedPhone;
  clockOffsetMs: number;
  isOnline: boolean;
}

/** Few dates, so that phones often log the same one. */
const DATE_COUNT = 8;
/** A sync makes about this many SQL calls and requests. */
const SYNC_OPERATION_COUNT = 64;

export class SyncSimulation {
  readonly savedVersions: Shift[] = [];
  readonly deletedIds = new Set<string>();
  readonly savedPaydays = new Set<string>();
  /** Versions that a user saw and then edited. */
  private readonly editedVersions: Shift[] = [];
  private readonly rewrittenIds = new Set<string>();
  private changeCount = 0;
  private snapshot: Awaited<ReturnType<TestAccount['takeSnapshot']>> | null = null;

  private constructor(
    private readonly account: TestAccount,
    private readonly devices: Device[],
  ) {}

  static async start(account: TestAccount, clockOffsetsMs: number[]) {
    const devices: Device[] = [];
    for (const clockOffsetMs of clockOffsetsMs) {
      const phone = await account.createPhone();
      await phone.installKey(account.deviceKey);
      devices.push({ phone, clockOffsetMs, isOnline: true });
    }
    return new SyncSimulation(account, devices);
  }

  get phones() {
    return this.devices.map(({ phone }) => phone);
  }

  /** Leaves out resolved duplicates, because a choice can write earlier details again. */
  get supersededVersions() {
    return this.editedVersions.filter(({ id }) => !this.rewrittenIds.has(id));
  }

  /** True if sync may have deleted the shift as an exact copy of one with a lower id. */
  isCopyOfLowerId(id: string) {
    return this.savedVersions.some(
      (version) =>
        version.id === id &&
        this.savedVersions.some((other) => other.id < id && hasSameDetails(other, version)),
    );
  }

  /** Sync may save a version again under a derived id. Each one seen joins `savedVersions`. */
  private recordRescuedVersions(phone: SimulatedPhone) {
    const rescuedVersions = phone.shifts.filter((shift) =>
      this.savedVersions.some(
        (version) => deriveRescuedId(version.id) === shift.id && hasSameDetails(version, shift),
      ),
    );
    this.savedVersions.push(...rescuedVersions);
  }

  runStep(step: Step): Promise<unknown> {
    const device = this.devices[step.phoneIndex]!;
    return runWithClockOffset(device.clockOffsetMs, () => this.applyStep(device, step));
  }

  /** Brings every phone online and syncs until none has anything to send or receive. */
  async syncUntilIdle() {
    for (const device of this.devices) {
      device.isOnline = true;
      await device.phone.dispatch(commitDeletions(device.phone.state.records.pendingDeletionIds));
    }
    // The second round spreads the first round's pushes, and the others what it deleted or rescued.
    for (let round = 0; round < 4; round += 1) {
      for (const device of this.devices) {
        await runWithClockOffset(device.clockOffsetMs, () => this.runSync(device));
      }
    }
  }

  private async applyStep(device: Device, step: Step): Promise<unknown> {
    const { kind, choice, phoneIndex } = step;
    const requestIndex = choice % 3;
    switch (kind) {
      case 'toggleNetwork':
        return (device.isOnline = !device.isOnline);
      case 'changeClock':
        return (device.clockOffsetMs = step.clockOffsetMs);
      case 'snapshotServer':
        return (this.snapshot = await this.account.takeSnapshot());
      case 'restoreServer':
        return this.snapshot?.restoreRowsUnderNewEpoch();
      case 'sync':
        return this.runSync(device);
      case 'syncWithRestart':
        return this.runSyncAndRestart(device, choice % SYNC_OPERATION_COUNT);
      case 'syncWithDroppedResponse':
        return this.runSync(
          device,
          delayResponse(requestIndex, () => Promise.reject(createUnreachableError())),
        );
      case 'syncWithConcurrentEdit':
        return this.runSync(
          device,
          delayResponse(requestIndex, () => this.applyEdit(device.phone, 'edit', choice)),
        );
      case 'syncWithConcurrentPush':
        return this.runSync(
          device,
          delayResponse(requestIndex, async () => {
            const otherStep = { ...step, phoneIndex: (phoneIndex + 1) % PHONE_COUNT };
            await this.runStep({ ...otherStep, kind: 'edit' });
            await this.runStep({ ...otherStep, kind: 'sync' });
          }),
        );
      default:
        return this.applyEdit(device.phone, kind, choice);
    }
  }

  private async runSync({ phone, isOnline }: Device, interceptor: Interceptor | null = null) {
    phone.interceptor = isOnline ? interceptor : rejectRequests;
    await phone.runSync();
    this.recordRescuedVersions(phone);
  }

  private async runSyncAndRestart(device: Device, operationCount: number) {
    device.phone.remainingOperationCount = operationCount;
    await this.runSync(device);
    await device.phone.restart();
  }

  private async applyEdit(phone: SimulatedPhone, kind: EditKind, choice: number) {
    this.changeCount += 1;
    const notes = `change ${this.changeCount}`;
    const date = addDays('2026-10-01', choice % DATE_COUNT);
    // The choice leads, so that the order of ids is not the order of creation.
    const newId = `${String(choice).padStart(8, '0')}-0000-4000-8000-${String(this.changeCount).padStart(12, '0')}`;
    const shift = phone.shifts[choice % phone.shifts.length];

    if (kind === 'savePayStub') {
      this.savedPaydays.add(date);
      const id = phone.state.records.payStubs.find(({ payday }) => payday === date)?.id ?? newId;
      return phone.dispatch(savePayStub({ id, payday: date, grossCents: this.changeCount }));
    }
    if (kind === 'resolveDuplicate') return this.resolveDuplicate(phone, choice);
    if (kind === 'createCopy') {
      const original = this.savedVersions[choice % this.savedVersions.length];
      return original && this.saveShift(phone, { ...original, id: newId });
    }
    if (kind === 'create' || !shift) {
      return this.saveShift(phone, createShift({ id: newId, date, notes }));
    }
    if (kind === 'edit') {
      this.editedVersions.push(shift);
      return this.saveShift(phone, { ...shift, notes });
    }

    await phone.dispatch(deleteShift(shift.id));
    if (kind === 'deleteAndUndo') return phone.dispatch(undoDeleteShift(shift.id));
    this.deletedIds.add(shift.id);
    return kind === 'delete' && phone.dispatch(commitDeletions([shift.id]));
  }

  private saveShift(phone: SimulatedPhone, shift: Shift) {
    this.savedVersions.push(shift);
    return phone.saveShifts(shift);
  }

  private async resolveDuplicate(phone: SimulatedPhone, choice: number) {
    const [duplicates] = findConflictingShifts(phone.shifts);
    if (!duplicates) return;
    const chosen = duplicates[choice % duplicates.length]!;
    const [kept, ...others] = duplicates;
    await phone.dispatch(resolveDuplicateShifts(duplicates, chosen));

    this.rewrittenIds.add(kept!.id);
    this.savedVersions.push({ ...chosen, id: kept!.id });
    for (const { id } of others) this.deletedIds.add(id);
  }
}

/** Runs `action` after the server has handled one request and before the phone gets the response. */
function delayResponse(requestIndex: number, action: () => Promise<unknown>): Interceptor {
  let requestCount = 0;
  return async (_request, send) => {
    const response = await send();
    if (requestCount++ === requestIndex) await action();
    return response;
  };
}
