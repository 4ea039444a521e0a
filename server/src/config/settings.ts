import { z } from 'zod';

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_TIMEOUT_MS: z.coerce.number().int().min(1000).max(600_000).default(15_000),
    JWT_SECRET: z.string().min(32),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SUPPORT_EMAIL: z.email(),
    MEDIA_DIRECTORY: z.string().min(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(1000),
    PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    PUSH_GATEWAY_TOKEN: z.string().optional(),
    IOS_BUNDLE_ID: z.string().default('app.kaingam'),
  })
  .readonly();

export type Settings = z.infer<typeof settingsSchema>;

/** Injection token of the validated `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

/** Throws an error that names each missing or invalid variable. An empty variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}
