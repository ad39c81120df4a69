import { z } from 'zod';

import { MAX_RECORDS_PER_REQUEST, TEXT_LIMITS } from '@/domain/limits';
import { countCodePoints } from '@/utils/text';

import { Refusal } from './refusal';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength && !text.includes('\0'));
}

const id = z.string().min(1);
const name = createTextSchema(TEXT_LIMITS.name).min(1);
const notes = createTextSchema(TEXT_LIMITS.notes);
const email = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^\S+@\S+\.\S+$/);
const newPassword = z.string().min(8).max(128);
const timestamp = z.iso.datetime({ offset: true });

export const signupSchema = z.object({ email, password: newPassword });
export const loginSchema = z.object({ email, password: z.string().min(1).max(128) });
export const resetSchema = z.object({ email });
export const resetConfirmSchema = signupSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/),
});
export const appleSignInSchema = z.object({
  identityToken: z.string(),
  nonce: z.string(),
  authorizationCode: z.string(),
});
export const appleClaimsSchema = z.object({
  nonce: z.string(),
  subject: z.string().default('dev-apple-user'),
  email: email.nullable().default('apple-user@kitroll.example'),
});
export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(['monthly', 'annual']).nullable(),
  expiresAt: timestamp.nullable(),
});

const eventFields = z
  .object({ name, notes, startDate: z.iso.date().nullable(), endDate: z.iso.date().nullable() })
  .partial();
export const eventCreateSchema = eventFields.extend({ id, name });
export const eventUpdateSchema = eventFields.extend({
  status: z.enum(['active', 'closed']).optional(),
});

const category = z.enum(['body', 'lens', 'flash', 'tripod', 'other']);
const itemFields = z
  .object({
    name,
    category,
    notes,
    makeModel: createTextSchema(TEXT_LIMITS.makeModel),
    serial: createTextSchema(TEXT_LIMITS.serial),
    photoId: id.nullable(),
  })
  .partial();
export const itemCreateSchema = itemFields.extend({
  id,
  name,
  category,
  labelCode: z.string().regex(/^[2-9A-HJ-NP-Z]{8}$/),
  reusesLabel: z.boolean().optional(),
  creationId: id.nullish(),
});
export const itemUpdateSchema = itemFields.extend({ isRetired: z.boolean().optional() });

export const attendeeUpdateSchema = z
  .object({ name, contact: createTextSchema(TEXT_LIMITS.contact) })
  .partial();
export const attendeeCreateSchema = attendeeUpdateSchema.extend({ id, name });

export const loanEntryCreateSchema = z
  .object({
    id,
    itemId: id,
    action: z.enum(['out', 'in', 'swap']),
    attendeeId: id.nullable(),
    fromAttendeeId: id.nullable(),
    at: timestamp,
    deviceId: createTextSchema(64).min(1),
    revertsId: id.nullish(),
    note: createTextSchema(TEXT_LIMITS.loanNote).optional(),
  })
  .refine((entry) => (entry.attendeeId === null) === (entry.action === 'in'))
  .refine((entry) => (entry.fromAttendeeId === null) === (entry.action === 'out'));

export function parseBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fieldEntries = result.error.issues.map(({ path, message }) => [path.join('.'), message]);
  throw new Refusal('validation_error', { fields: Object.fromEntries(fieldEntries) });
}

export function parseList<T extends { id: string }>(schema: z.ZodType<T>, body: unknown): T[] {
  if (!Array.isArray(body) || body.length === 0) throw new Refusal('validation_error');
  if (body.length > MAX_RECORDS_PER_REQUEST) throw new Refusal('limit_exceeded');
  return body.map((record) => parseBody(schema, record));
}
