import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';
import { type AddressInfo, connect } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

// A phone has no CORS. Without these, the browser would hide the error pages from the app.
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, content-type',
};

export interface ReverseProxy {
  url: string;
  /** The status of the HTML page that answers while the API is down. */
  errorStatus: 502 | 503;
  stop(): void;
}

/** Forwards requests and WebSocket upgrades to `apiPort`, as nginx does in a deployment. */
export async function startReverseProxy(apiPort: number): Promise<ReverseProxy> {
  const server = createServer((request, response) => {
    const { method, headers, url: path } = request;
    if (method === 'OPTIONS') return void response.writeHead(204, CORS_HEADERS).end();

    const options = { host: LOOPBACK_HOST, port: apiPort, method, headers, path };
    const apiRequest = sendHttpRequest(options, (apiResponse) => {
      response.writeHead(apiResponse.statusCode!, { ...apiResponse.headers, ...CORS_HEADERS });
      apiResponse.on('error', () => response.destroy()).pipe(response);
    });
    apiRequest.on('error', () => {
      if (response.headersSent) return void response.destroy();
      response.writeHead(proxy.errorStatus, { ...CORS_HEADERS, 'content-type': 'text/html' });
      response.end(
        `<html><body><h1>${proxy.errorStatus} ${response.statusMessage}</h1></body></html>`,
      );
    });
    request.pipe(apiRequest);
  });

  server.on('upgrade', (request, clientSocket) => {
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);
    const apiSocket = connect(apiPort, LOOPBACK_HOST);
    apiSocket.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    apiSocket.on('error', () => clientSocket.destroy()).pipe(clientSocket);
    clientSocket.on('error', () => apiSocket.destroy()).pipe(apiSocket);
  });

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const proxy: ReverseProxy = {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    errorStatus: 502,
    stop: () => void server.close(),
  };
  return proxy;
}
