import * as v from 'valibot';

/** The client pings in JSON, because React Native exposes no WebSocket pong event. */
export const PING_INTERVAL_MS = 20_000;

/** Messages to WebSocket /events. authenticate must be the first. */
export const ClientMessageSchema = v.variant('type', [
  v.object({ type: v.literal('authenticate'), accessToken: v.string() }),
  v.object({ type: v.literal('ping') }),
]);
export type ClientMessage = v.InferOutput<typeof ClientMessageSchema>;

/** sync tells the client to call GET /sync. It follows authentication and each change to the family. */
export const ServerMessageSchema = v.object({ type: v.picklist(['sync', 'pong']) });
export type ServerMessage = v.InferOutput<typeof ServerMessageSchema>;
