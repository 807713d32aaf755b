import * as z from 'zod';

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  expiresAt: z.iso.datetime().optional(),
});

export const purchaseSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** A signed App Store transaction (JWS) or a Google Play purchase token. */
  purchaseToken: z.string().min(1).max(16384),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
