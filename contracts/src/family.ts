import * as v from 'valibot';
import { CounterSchema, UuidSchema } from './primitives';
import { createRequiredTextSchema } from './text';

export const MAX_NICKNAME_LENGTH = 30;

export const NicknameSchema = createRequiredTextSchema(
  MAX_NICKNAME_LENGTH,
  'Type a name or nickname.',
);

export const FamilySchema = v.object({
  id: UuidSchema,
  childNickname: NicknameSchema,
  isSpeechEnabled: v.boolean(),
});
export type Family = v.InferOutput<typeof FamilySchema>;

/** POST /family. If the parent already has a family, that family is returned unchanged. */
export const CreateFamilyRequestSchema = v.pick(FamilySchema, ['id', 'childNickname']);
export type CreateFamilyRequest = v.InferOutput<typeof CreateFamilyRequestSchema>;

/** PATCH /family. A request whose sequenceNumber is not above the device's last update is ignored. */
export const UpdateFamilyRequestSchema = v.object({
  sequenceNumber: CounterSchema,
  changes: v.partial(v.omit(FamilySchema, ['id'])),
});
export type UpdateFamilyRequest = v.InferOutput<typeof UpdateFamilyRequestSchema>;
