import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@child-meal-menu/contracts/errors';
import {
  ClientMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@child-meal-menu/contracts/events';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import { parseInput } from '../http/parseInput';

/** RFC 6455 leaves the close codes from 4000 to applications. */
const APPLICATION_CLOSE_CODE_BASE = 4000;

const JsonClientMessageSchema = v.pipe(v.string(), v.parseJson(), ClientMessageSchema);

export function parseMessage(data: Buffer): ClientMessage {
  return parseInput(JsonClientMessageSchema, data.toString());
}

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** The close code is 4000 plus the error's HTTP status. The reason is code, then any field. */
export function closeWithError(socket: WebSocket, code: ErrorCode, field?: string): void {
  const reason = field ? `${code}: ${field}` : code;
  socket.close(APPLICATION_CLOSE_CODE_BASE + HTTP_STATUS_BY_ERROR_CODE[code], reason);
}
