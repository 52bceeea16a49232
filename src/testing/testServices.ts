import { randomBytes } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';

import { createServerBilling } from 'src/services/billing';
import { createHttpClient } from 'src/services/httpClient';
import type { RealtimeHandlers } from 'src/services/realtime';
import type { Services } from 'src/services/services';

import { inertPush } from './inertPush';
import { createInMemoryDatabases } from './inMemoryDatabases';
import { createInMemoryStorage } from './inMemoryStorage';
import { createFakePhotoPicker, FakeImageViewer, FakeMapView } from './shipServices';
import { createTestAudioPlayer } from './testAudioPlayer';
import { createTestFiles } from './testFiles';

export interface RecordedRequest {
  /** Such as `GET /profile`. */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
}

/** A canned answer with a status other than 200. */
export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly message = 'Refused.',
    readonly code = 'refused',
  ) {}
}

/** Canned answers by route: a body, an `ErrorResponse`, or a function that gives either. */
export type Responses = Record<string, ((request: RecordedRequest) => unknown) | object | null>;

export interface TestPhone {
  services: Services;
  /** Change it during a test to change later answers. An unlisted route is unreachable. */
  responses: Responses;
  requests: RecordedRequest[];
  /** The handlers of the open socket, if there is one. */
  socket?: RealtimeHandlers;
  setIsOnline(isOnline: boolean): void;
}

/** Services on in-memory storage and sql.js. They outlive a render, as they do an app restart. */
export function createTestPhone(
  responses: Responses,
  overrides: Partial<Services> = {},
): TestPhone {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params ?? {}, body };
    phone.requests.push(request);

    const handler = phone.responses[route];
    if (!isOnline || handler === undefined) throw new AxiosError('Network Error');
    const data = typeof handler === 'function' ? await handler(request) : handler;
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof ErrorResponse)) return response;
    throw new AxiosError('', '', config, null, { ...response, status: data.status });
  };

  const httpClient = createHttpClient('http://localhost', adapter);
  const phone: TestPhone = {
    responses,
    requests: [],
    setIsOnline(isNowOnline) {
      isOnline = isNowOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    services: {
      httpClient,
      connectRealtime(_baseUrl, _token, handlers) {
        phone.socket = handlers;
        return () => {
          phone.socket = undefined;
          handlers.onConnectionChange(false);
        };
      },
      network: {
        subscribe(listener) {
          networkListeners.add(listener);
          listener(isOnline);
          return () => void networkListeners.delete(listener);
        },
      },
      keyValueStorage: createInMemoryStorage(),
      secureStorage: createInMemoryStorage(),
      databases: createInMemoryDatabases(),
      crashReporter: { captureException: jest.fn() },
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      deviceName: 'Test phone',
      photoPicker: createFakePhotoPicker(),
      ImageViewer: FakeImageViewer,
      MapView: FakeMapView,
      audioPlayer: createTestAudioPlayer(),
      push: inertPush,
      authBrowser: { redirectUri: 'tideflats://passkey', openPage: async () => null },
      files: createTestFiles(),
      billing: createServerBilling(httpClient),
      ...overrides,
    },
  };
  return phone;
}
