import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from './httpClient';

let server;

async function createClient(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient(`http://127.0.0.1:${server.address().port}`);
}

function respondWith(status, body, contentType = 'application/json') {
  return (_request, response) =>
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('the token is sent as a bearer header', async () => {
  const client = await createClient((request, response) =>
    response.end(request.headers.authorization),
  );
  client.setToken('abc');

  expect(await client.sendRequest({ url: '/' })).toBe('Bearer abc');
});

test("a refusal carries the server's message", async () => {
  const client = await createClient(
    respondWith(403, '{"code":"forbidden","message":"Editors only."}'),
  );

  await expect(client.sendRequest({ url: '/' })).rejects.toMatchObject({
    status: 403,
    message: 'Editors only.',
  });
});

test("a proxy's error page gets a message for the worker", async () => {
  const client = await createClient(respondWith(502, '<h1>Bad Gateway</h1>', 'text/html'));

  await expect(client.sendRequest({ url: '/' })).rejects.toThrow('Tideflats is having trouble.');
});

test('a Wi-Fi sign-in page counts as unreachable', async () => {
  const client = await createClient(respondWith(200, '<h1>Welcome</h1>', 'text/html'));

  await expect(client.sendRequest({ url: '/' })).rejects.toMatchObject({ code: 'unreachable' });
});

test('a server that never answers counts as unreachable after the timeout', async () => {
  const client = await createClient(() => undefined);

  await expect(client.sendRequest({ url: '/' })).rejects.toMatchObject({ code: 'unreachable' });
});

test('a 401 for an earlier token does not end the current session', async () => {
  const client = await createClient(respondWith(401, '{}'));
  const onUnauthorized = jest.fn();
  client.onUnauthorized(onUnauthorized);
  client.setToken('earlier');

  const request = client.sendRequest({ url: '/' });
  client.setToken('current');

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
