import { startPythonServer, type TestServer } from '../../../dev/testing/testServer';
import { test as base } from '../../support/fixtures';
import { type ReverseProxy, startReverseProxy } from './reverseProxy';

export { expect } from '@playwright/test';

/** Longer than the socket's longest reconnection delay, 30 s, and than the 15 s retry. */
export const RECOVERY_TIMEOUT = { timeout: 45_000 };

const SERVICE_NAMES = ['postgresql', 'api', 'smtp', 'ais-feed'] as const;

type ServiceName = (typeof SERVICE_NAMES)[number];

/** The production API and worker behind a reverse proxy, on a PostgreSQL cluster of their own. */
export interface Deployment {
  proxy: ReverseProxy;
  /** A second API process on the same database, which no fault kills. */
  controlServer: TestServer;
  /** Resolves when the service accepts connections. */
  startService(name: ServiceName): Promise<void>;
  /** The API gets SIGKILL, and PostgreSQL stops without a checkpoint. */
  stopService(name: ServiceName): Promise<void>;
  /** Runs `startWrites`, and stops `name` while each table's write is in an open transaction. */
  stopServiceDuringWrites(
    name: ServiceName,
    tableNames: string[],
    startWrites: () => Promise<unknown>,
  ): Promise<void>;
}

async function startDeployment(): Promise<Deployment> {
  const controlServer = await startPythonServer('tests.fault_drill.control_server');
  const { sendRequest } = controlServer;
  const deployment: Deployment = {
    controlServer,
    proxy: await startReverseProxy(await sendRequest('GET', '/drill/api-port')),
    startService: (name) => sendRequest('POST', `/drill/services/${name}/start`),
    stopService: (name) => sendRequest('POST', `/drill/services/${name}/stop`),
    async stopServiceDuringWrites(name, tableNames, startWrites) {
      for (const tableName of tableNames) await sendRequest('PUT', `/drill/locks/${tableName}`);
      await startWrites();
      await sendRequest('GET', `/drill/blocked-writes/${tableNames.length}`);
      await deployment.stopService(name);
      await sendRequest('DELETE', '/drill/locks');
    },
  };
  return deployment;
}

/** A test that passes leaves every service running. After a failure, the deployment is replaced. */
export const test = base.extend<object, { deployment: Deployment }>({
  deployment: [
    async ({}, provide) => {
      const deployment = await startDeployment();
      try {
        for (const name of SERVICE_NAMES) await deployment.startService(name);
        await provide(deployment);
      } finally {
        deployment.proxy.stop();
        await deployment.controlServer.stop();
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  // Phones connect to `url`; the test's own requests go to the control server.
  server: [
    ({ deployment }, provide) =>
      provide({ ...deployment.controlServer, url: deployment.proxy.url }),
    { scope: 'worker' },
  ],
});
