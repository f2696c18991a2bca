import * as v from 'valibot';
import { createCodeSchema } from './codes';
import { DeviceCredentialsSchema, DeviceNameSchema } from './device';
import { FamilySchema } from './family';

export const SIGN_IN_CODE_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Type one email address, like name@example.com.';

/** The emailed link is <server>/sign-in#code=<code>; its page offers childmealmenu://sign-in#code=<code>. */
export const SIGN_IN_PATH = '/sign-in';
export const APP_URL_SCHEME = 'childmealmenu';

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/@.+\./, EMAIL_MESSAGE),
);

export const SignInCodeSchema = createCodeSchema(SIGN_IN_CODE_LENGTH);

/** POST /session/request. */
export const SignInRequestSchema = v.object({
  ...DeviceCredentialsSchema.entries,
  email: EmailSchema,
});
export type SignInRequest = v.InferOutput<typeof SignInRequestSchema>;

/** POST /session/verify. */
export const VerifyRequestSchema = v.object({
  ...DeviceCredentialsSchema.entries,
  deviceName: DeviceNameSchema,
  code: SignInCodeSchema,
});
export type VerifyRequest = v.InferOutput<typeof VerifyRequestSchema>;

/** The response of POST /session/refresh. */
export const AccessTokenResponseSchema = v.object({ accessToken: v.string() });
export type AccessTokenResponse = v.InferOutput<typeof AccessTokenResponseSchema>;

/** The response of POST /session/verify. family is null until the parent has created one. */
export const VerifyResponseSchema = v.object({
  ...AccessTokenResponseSchema.entries,
  email: EmailSchema,
  family: v.nullable(FamilySchema),
});
export type VerifyResponse = v.InferOutput<typeof VerifyResponseSchema>;

/** The response of POST /family. The token carries the family's id. */
export const CreateFamilyResponseSchema = v.object({
  ...AccessTokenResponseSchema.entries,
  family: FamilySchema,
});
export type CreateFamilyResponse = v.InferOutput<typeof CreateFamilyResponseSchema>;
