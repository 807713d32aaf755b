import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod';

import {
  imageModelSchema,
  type ImageModelSettings,
  textModelSchema,
  type TextModelSettings,
} from '@/server/ai/modelSettings';

type Environment = Record<string, string | undefined>;

const textSchema = z.string('must be set');

function createListSchema<T>(entrySchema: z.ZodType<T, string>): z.ZodType<T[], string> {
  return textSchema
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .pipe(z.array(entrySchema));
}

/** The variable holds a file path, and the setting is what `parseFile` makes of the file. */
function createFileSchema<T>(description: string, parseFile: (bytes: Buffer) => T): z.ZodType<T, string> {
  return textSchema.transform((filePath, context) => {
    try {
      return parseFile(readFileSync(filePath));
    } catch {
      context.addIssue(`${filePath} is not a readable ${description}`);
      return z.NEVER;
    }
  });
}

const textListSchema = createListSchema(z.string().min(1));
const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const certificateFileSchema = createFileSchema('certificate', (bytes) => new X509Certificate(bytes).raw);
const privateKeyFileSchema = createFileSchema('private key', (bytes) =>
  createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
);
const serviceAccountFileSchema = createFileSchema('service account key', (bytes) =>
  z.object({ client_email: z.string(), private_key: z.string() }).parse(JSON.parse(bytes.toString())),
);

const baseSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: textSchema.default('127.0.0.1'),
  DATA_DIR: textSchema.default('.data/server'),
  ALLOWED_ORIGINS: createListSchema(originSchema).default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

const mailSchema = z.object({
  SMTP_URL: textSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  MAIL_FROM: textSchema.default('Tarn <no-reply@localhost>'),
});

const googleSignInSchema = z.object({ GOOGLE_SIGN_IN_CLIENT_IDS: textListSchema });

const appleSignInSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: textSchema,
  APPLE_SIGN_IN_TEAM_ID: textSchema,
  APPLE_SIGN_IN_KEY_ID: textSchema,
  APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema,
});

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: textSchema,
  APP_STORE_APP_ID: textSchema.regex(/^\d+$/, 'must be a number').transform(Number),
  APP_STORE_PRODUCT_IDS: textListSchema,
  APP_STORE_ISSUER_ID: textSchema,
  APP_STORE_KEY_ID: textSchema,
  APP_STORE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_ROOT_CERTIFICATE_FILES: createListSchema(certificateFileSchema),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: textSchema,
  GOOGLE_PLAY_PRODUCT_IDS: textListSchema,
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
});

type BaseSettings = z.infer<typeof baseSchema>;
export type MailSettings = z.infer<typeof mailSchema>;
export type GoogleSignInSettings = z.infer<typeof googleSignInSchema>;
export type AppleSignInSettings = z.infer<typeof appleSignInSchema>;
export type AppStoreSettings = z.infer<typeof appStoreSchema>;
export type GooglePlaySettings = z.infer<typeof googlePlaySchema>;

/** Keyed by environment variable. A `_FILE` setting holds the parsed contents of its file. */
export interface Settings extends BaseSettings {
  mail?: MailSettings;
  googleSignIn?: GoogleSignInSettings;
  appleSignIn?: AppleSignInSettings;
  appStore?: AppStoreSettings;
  googlePlay?: GooglePlaySettings;
  imageModel?: ImageModelSettings;
  textModel?: TextModelSettings;
}

function parseVariables<Schema extends z.ZodObject>(schema: Schema, variables: Environment): z.infer<Schema> {
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `Invalid setting ${String(path[0])}: ${message}`,
  );
  throw new Error(lines.join('\n'));
}

/** A feature is off when none of its variables is set. Setting only some of them is an error. */
function parseFeature<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Environment,
): z.infer<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => name in variables);
  return isConfigured ? parseVariables(schema, variables) : undefined;
}

/** An empty variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  return {
    ...parseVariables(baseSchema, variables),
    mail: parseFeature(mailSchema, variables),
    googleSignIn: parseFeature(googleSignInSchema, variables),
    appleSignIn: parseFeature(appleSignInSchema, variables),
    appStore: parseFeature(appStoreSchema, variables),
    googlePlay: parseFeature(googlePlaySchema, variables),
    imageModel: parseFeature(imageModelSchema, variables),
    textModel: parseFeature(textModelSchema, variables),
  };
}
