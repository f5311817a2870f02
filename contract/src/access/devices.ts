import * as z from 'zod';
import { idSchema, instantSchema } from '../common';
import { DAY_MS } from '../limits';
import { base64urlSchema, KEY_METHODS } from '../signing';
import { deviceLabelSchema, newKeySchema } from './keys';

export const DEVICE_WAIT_MS = DAY_MS;
export const DEVICE_CODE_DIGITS = 8;

export const CHANGE_KINDS = ['addDevice', 'addKey', 'revokeDevice', 'recovery'] as const;
export type ChangeKind = (typeof CHANGE_KINDS)[number];

export const CHANGE_STATUSES = [
  'awaitingCode',
  'inReview',
  'waiting',
  'applied',
  'cancelled',
  'rejected',
] as const;

/** A change to who can approve, from its request until it is applied or dropped. */
export const deviceChangeSchema = z.object({
  id: idSchema,
  kind: z.enum(CHANGE_KINDS),
  status: z.enum(CHANGE_STATUSES),
  deviceId: idSchema,
  deviceName: z.string(),
  effectiveAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const deviceSchema = deviceLabelSchema.extend({
  id: idSchema,
  methods: z.array(z.enum(KEY_METHODS)),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceListSchema = z.object({
  devices: z.array(deviceSchema),
  /** Changes that have not taken effect, which any enrolled device can cancel. */
  changes: z.array(deviceChangeSchema),
});
export type DeviceList = z.infer<typeof deviceListSchema>;

/** A device that asks to be let in, by an old device's approval or by recovery. */
export const newDeviceSchema = z.object({
  device: deviceLabelSchema,
  keys: z
    .array(newKeySchema)
    .min(1)
    .max(2)
    .refine(([first, second]) => first?.method !== second?.method, 'One key for each method'),
});
export type NewDevice = z.infer<typeof newDeviceSchema>;

/** A code as people type it: "123 456" and "1234-5678" lose their separators. */
export const digitsSchema = (digits: number, refusal: string): z.ZodType<string, string> =>
  z
    .string()
    .max(40, refusal)
    .transform((typed) => typed.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${digits}}$`), refusal));

export const deviceCodeSchema = z.object({
  code: digitsSchema(DEVICE_CODE_DIGITS, 'device_code_unknown'),
});

/** What an old device learns from a new one's code, and signs to let it in. */
export const askingDeviceSchema = deviceLabelSchema.extend({
  changeId: idSchema,
  publicKeys: z.array(base64urlSchema),
});
export type AskingDevice = z.infer<typeof askingDeviceSchema>;
