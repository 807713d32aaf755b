import * as z from 'zod';

const MAX_TIMEOUT_SECONDS = 3600;

/** A bare origin gets the protocol's usual /v1 prefix. */
const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => (new URL(url).pathname === '/' ? new URL('/v1', url).href : url));
const timeoutSchema = z.coerce.number().int().positive().max(MAX_TIMEOUT_SECONDS);

export const imageModelSchema = z.object({
  IMAGE_MODEL_URL: baseUrlSchema,
  IMAGE_MODEL_NAME: z.string().optional(),
  IMAGE_MODEL_KEY: z.string().optional(),
  IMAGE_MODEL_SIZE: z
    .string()
    .regex(/^\d{3,4}x\d{3,4}$/, 'must be WIDTHxHEIGHT, such as 1024x768')
    .default('1024x1024'),
  IMAGE_MODEL_TIMEOUT_SECONDS: timeoutSchema.default(600),
});

export const textModelSchema = z.object({
  TEXT_MODEL_URL: baseUrlSchema,
  TEXT_MODEL_NAME: z.string().optional(),
  TEXT_MODEL_KEY: z.string().optional(),
  TEXT_MODEL_TIMEOUT_SECONDS: timeoutSchema.default(90),
});

export type ImageModelSettings = z.infer<typeof imageModelSchema>;
export type TextModelSettings = z.infer<typeof textModelSchema>;
