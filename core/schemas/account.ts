import * as z from 'zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from '@/core/limits';
import { userSchema } from '@/core/schemas/records';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const displayNameSchema = z.string().trim().max(MAX_DISPLAY_NAME_LENGTH);
const localeSchema = z.string().regex(/^[A-Za-z0-9-]{2,35}$/);

export const registerSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  locale: localeSchema.optional(),
});

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const platformLoginSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1).max(8192),
  /** Apple only: exchanged for the refresh token that account deletion revokes. */
  authorizationCode: z.string().max(1024).optional(),
  displayName: displayNameSchema.optional(),
  locale: localeSchema.optional(),
});

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`)),
  password: newPasswordSchema,
});

/** An empty `displayName` removes the name. */
export const profileSchema = z.object({ displayName: displayNameSchema });

export const sessionSchema = z.object({ token: z.string().min(1), user: userSchema });

export type Registration = z.infer<typeof registerSchema>;
export type Login = z.infer<typeof loginSchema>;
export type PlatformLogin = z.infer<typeof platformLoginSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Session = z.infer<typeof sessionSchema>;
