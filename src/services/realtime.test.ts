import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { connectRealtime } from './realtime';

jest.mock('socket.io-client');

/** Returns a connected socket that reconnects by itself, and the `onResourceChange` handler. */
function connectSocket() {
  const socket = Object.assign(new EventEmitter(), { active: true });
  io.mockReturnValue(socket);
  const onResourceChange = jest.fn();
  connectRealtime('http://localhost', 'token', { onConnectionChange: jest.fn(), onResourceChange });
  socket.emit('connect');
  return { socket, onResourceChange };
}

test('the boards are refetched once when reconnection attempts fail', () => {
  const { socket, onResourceChange } = connectSocket();

  socket.emit('disconnect', 'transport close');
  socket.emit('connect_error');
  socket.emit('connect_error');

  expect(onResourceChange.mock.calls).toEqual([['Boards']]);
});

test('a lost connection alone refetches nothing', () => {
  const { socket, onResourceChange } = connectSocket();

  socket.emit('disconnect', 'transport close');

  expect(onResourceChange).not.toHaveBeenCalled();
});
