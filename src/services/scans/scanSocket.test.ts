import { io } from 'socket.io-client';

import { createScanSocket } from './scanSocket';

const mockSocket = { on: jest.fn(), disconnect: jest.fn() };
jest.mock('socket.io-client', () => ({ io: jest.fn(() => mockSocket) }));

const handlers = { onConnected: jest.fn(), onScanFinished: jest.fn() };

it.each([
  ['https://rosette.test', 'https://rosette.test', '/socket.io'],
  ['http://192.168.1.5:5001/', 'http://192.168.1.5:5001', '/socket.io'],
  ['https://rosette.test/api', 'https://rosette.test', '/api/socket.io'],
])(
  'connects under the API address %s with the session token',
  (apiUrl, origin, path) => {
    createScanSocket(apiUrl).connect('token', handlers);

    expect(io).toHaveBeenLastCalledWith(
      origin,
      expect.objectContaining({ path, auth: { token: 'token' } }),
    );
  },
);

it('returns the function that disconnects', () => {
  const disconnect = createScanSocket('https://rosette.test').connect(
    'token',
    handlers,
  );

  disconnect();

  expect(mockSocket.disconnect).toHaveBeenCalled();
});
