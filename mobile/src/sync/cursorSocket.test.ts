import { MockWebSocket } from '@/testing/MockWebSocket';

import { openCursorSocket } from './cursorSocket';

const options = {
  apiUrl: 'https://api.example.com',
  token: 'secret',
  onCursor: jest.fn(),
  onAccessEnded: jest.fn(),
};

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('the URL holds no token', () => {
  openCursorSocket(options);

  expect(MockWebSocket.instances[0].url).toBe('wss://api.example.com/ws');
});

test('the token is the first message', () => {
  openCursorSocket(options);

  MockWebSocket.instances[0].onopen();

  expect(MockWebSocket.instances[0].send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('a lost connection is opened again', () => {
  openCursorSocket(options);

  MockWebSocket.instances[0].onclose({ code: 1006 });
  jest.runOnlyPendingTimers();

  expect(MockWebSocket.instances).toHaveLength(2);
});

test('closing cancels a pending reconnection', () => {
  const closeSocket = openCursorSocket(options);
  MockWebSocket.instances[0].onclose({ code: 1006 });

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(MockWebSocket.instances).toHaveLength(1);
});
