import { z } from 'zod';
import type { DeviceParameters } from './deviceControls';

const parametersSchema = z.object({
  shape: z.enum(['round', 'rectangular']).default('round'),
  fontScale: z.coerce.number().positive().default(1),
  hasScreenReader: z.stringbool().default(false),
  hasFirebase: z.stringbool().default(true),
  hasSystemKeyboard: z.stringbool().default(true),
  storageFailure: z.enum(['read', 'write']).optional(),
}) satisfies z.ZodType<DeviceParameters>;

export const parameters = parametersSchema.parse(
  Object.fromEntries(new URLSearchParams(window.location.search)),
);
