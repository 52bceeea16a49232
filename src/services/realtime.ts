import { io } from 'socket.io-client';

export interface RealtimeHandlers {
  onConnectionChange(isConnected: boolean): void;
  /** `tag` is the OpenAPI tag of the routes whose data changed. */
  onResourceChange(tag: string): void;
}

/** Opens the socket and keeps it open. Returns the function that closes it. */
export type ConnectRealtime = (
  baseUrl: string,
  token: string,
  handlers: RealtimeHandlers,
) => () => void;

const MAX_RECONNECT_DELAY_MS = 30_000;

export const connectRealtime: ConnectRealtime = (baseUrl, token, handlers) => {
  const socket = io(baseUrl, {
    auth: { token },
    // Long polling would need sticky sessions on the load balancer.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let wasConnected = false;

  // Socket.IO retries transport failures itself, with backoff and jitter, but stops when the
  // server refuses or ends the connection, as it does while its database is down.
  function retryAfterRefusal(): void {
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS * Math.random());
  }

  socket.on('connect', () => {
    wasConnected = true;
    handlers.onConnectionChange(true);
  });
  socket.on('connect_error', () => {
    // This request fetches a missed board or, by failing, gives the shown one its "as of" banner.
    if (wasConnected) handlers.onResourceChange('Boards');
    wasConnected = false;
    retryAfterRefusal();
  });
  socket.on('disconnect', (reason) => {
    handlers.onConnectionChange(false);
    // The server closes the sockets of a revoked session. A request finds out, by its 401.
    if (reason === 'io server disconnect') handlers.onResourceChange('Profile');
    retryAfterRefusal();
  });
  socket.on('board:published', () => handlers.onResourceChange('Boards'));
  socket.on('resource:changed', ({ tag }: { tag: string }) => handlers.onResourceChange(tag));

  return () => {
    socket.disconnect();
    clearTimeout(retryTimer);
  };
};
