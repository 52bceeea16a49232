import { randomBytes } from 'node:crypto';

import type { SignInResult } from 'src/api/generated';
import { restoreSession, startSession } from 'src/features/auth/authThunks';
import { runKeyOperation, syncTimebook } from 'src/features/backup/backupThunks';
import { createKeyStore } from 'src/features/backup/keyStore';
import type { KeyOperation } from 'src/features/backup/sync/keyOperations';
import type { DeviceKey } from 'src/features/backup/types';
import {
  commitDeletions,
  deleteShift,
  loadRecords,
  saveShifts,
} from 'src/features/records/recordsThunks';
import type { Shift } from 'src/features/records/types';
import { HttpError } from 'src/services/apiError';
import { createDatabaseProvider, type SqlDriver } from 'src/services/database';
import { createHttpClient, type HttpClient, type HttpRequest } from 'src/services/httpClient';
import type { Services } from 'src/services/services';
import { type AppStore, createStore } from 'src/store/createStore';

import { inertPush } from '../inertPush';
import { createInMemoryDatabases } from '../inMemoryDatabases';
import { createInMemoryStorage } from '../inMemoryStorage';
import { createTestFiles } from '../testFiles';

/** Stands between the phone and the server. `send` performs the request. */
export type Interceptor = (request: HttpRequest, send: () => Promise<unknown>) => Promise<unknown>;

export class ProcessKilledError extends Error {}

export function createUnreachableError(): HttpError {
  return new HttpError({ status: null, code: 'unreachable', message: 'No signal.' });
}

export const rejectRequests: Interceptor = () => Promise.reject(createUnreachableError());

export function isPush({ method, url }: HttpRequest): boolean {
  return method === 'POST' && url === '/timebook/records';
}

/** The app's real store, SQLite and HTTP client, with faults that a test can inject. */
export class SimulatedPhone {
  readonly disk = createInMemoryDatabases();
  readonly secureStorage = createInMemoryStorage();
  readonly requests: HttpRequest[] = [];
  readonly reportedErrors: unknown[] = [];
  interceptor: Interceptor | null = null;
  /** SQL statements and requests that can still start before the process is killed. */
  remainingOperationCount = Infinity;
  store: AppStore;

  constructor(private readonly serverUrl: string) {
    this.store = this.createAppStore();
  }

  get dispatch() {
    return this.store.dispatch;
  }

  get state() {
    return this.store.getState();
  }

  /** Ordered by id. */
  get shifts() {
    return [...this.state.records.shifts].sort((a, b) => a.id.localeCompare(b.id));
  }

  async signIn(session: SignInResult) {
    await this.dispatch(startSession(session));
    await this.dispatch(loadRecords());
  }

  async restart() {
    this.remainingOperationCount = Infinity;
    this.store = this.createAppStore();
    await this.dispatch(restoreSession());
    await this.dispatch(loadRecords());
  }

  /** Unlocks without the seconds that key derivation takes. */
  installKey(deviceKey: DeviceKey) {
    return createKeyStore(this.secureStorage, this.state.auth.userId!).writeKey(deviceKey);
  }

  saveShifts(...shifts: Shift[]) {
    return this.dispatch(saveShifts(shifts));
  }

  /** Deletes the shift and lets its undo lapse. */
  async deleteShift(id: string) {
    await this.dispatch(deleteShift(id));
    await this.dispatch(commitDeletions([id]));
  }

  runSync() {
    return this.dispatch(syncTimebook());
  }

  runKeyOperation(operation: KeyOperation, passphrase: string) {
    return this.dispatch(runKeyOperation(operation, passphrase));
  }

  private countOperation() {
    this.remainingOperationCount -= 1;
    if (this.remainingOperationCount < 0) throw new ProcessKilledError();
  }

  private createAppStore() {
    const services: Partial<Services> = {
      httpClient: this.createInterceptedClient(),
      databases: createDatabaseProvider(this.createKillableDriver()),
      secureStorage: this.secureStorage,
      push: inertPush,
      files: createTestFiles(),
      keyValueStorage: createInMemoryStorage(),
      crashReporter: { captureException: (error) => this.reportedErrors.push(error) },
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    };
    return createStore(services as Services);
  }

  private createInterceptedClient(): HttpClient {
    const client = createHttpClient(this.serverUrl);
    return {
      ...client,
      sendRequest: async <Body>(request: HttpRequest) => {
        this.countOperation();
        this.requests.push(request);
        const send = () => client.sendRequest(request);
        return (this.interceptor ? this.interceptor(request, send) : send()) as Promise<Body>;
      },
    };
  }

  private createKillableDriver(): SqlDriver {
    return {
      ...this.disk.driver,
      connect: async (name) => {
        const connection = await this.disk.driver.connect(name);
        return {
          ...connection,
          query: async (sql, parameters) => {
            this.countOperation();
            return connection.query(sql, parameters);
          },
          // ROLLBACK stands for the journal recovery that follows a kill.
          executeScript: async (sql) => {
            if (sql !== 'ROLLBACK') this.countOperation();
            return connection.executeScript(sql);
          },
        };
      },
    };
  }
}
