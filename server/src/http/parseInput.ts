import { UuidSchema } from '@child-meal-menu/contracts/primitives';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { createFieldError } from './ApiError';

/** An issue's message quotes the received value, which can be as long as the request. */
const MAX_MESSAGE_LENGTH = 200;

const IdParametersSchema = v.object({ id: UuidSchema });

/** Throws invalid_request, naming the first invalid field. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw createFieldError(
      v.getDotPath(issue) ?? 'body',
      issue.message.slice(0, MAX_MESSAGE_LENGTH),
    );
  }
  return result.output;
}

/** Returns the :id parameter of the request's path. */
export function parsePathId(request: FastifyRequest): string {
  return parseInput(IdParametersSchema, request.params).id;
}
