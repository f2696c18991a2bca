import { createTestClock } from '../../test/testDevice';
import { openConnection } from './connection';

function openAuthenticatedConnection() {
  const clock = createTestClock();
  const sentTypes = [];
  const socket = { send: (text) => sentTypes.push(JSON.parse(text).type), close: jest.fn() };
  const transport = { serverUrl: 'https://example.test', openSocket: jest.fn(() => socket) };
  const handlers = { onSyncMessage: jest.fn(), onLost: jest.fn() };
  openConnection({ clock, transport }, 'token', handlers);
  const { onOpen, onMessage } = transport.openSocket.mock.calls[0][1];
  const receiveMessage = (type) => onMessage(JSON.stringify({ type }));
  onOpen();
  receiveMessage('sync');
  return { clock, sentTypes, receiveMessage, ...handlers };
}

test('a ping without a pong reports the connection as lost', () => {
  const { clock, onLost } = openAuthenticatedConnection();

  clock.advanceTime(20_000);
  clock.advanceTime(10_000);

  expect(onLost).toHaveBeenCalledTimes(1);
});

test('a ping with a pong keeps the connection', () => {
  const { clock, onLost, receiveMessage } = openAuthenticatedConnection();

  clock.advanceTime(20_000);
  receiveMessage('pong');
  clock.advanceTime(10_000);

  expect(onLost).not.toHaveBeenCalled();
});

test('sync messages do not postpone the ping', () => {
  const { clock, sentTypes, receiveMessage } = openAuthenticatedConnection();

  clock.advanceTime(15_000);
  receiveMessage('sync');
  clock.advanceTime(5000);

  expect(sentTypes).toEqual(['authenticate', 'ping']);
});
