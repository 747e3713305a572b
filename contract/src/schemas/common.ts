import { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from '../errors';
import { LANGUAGES } from '../vocabulary';

export const language = z.enum(LANGUAGES);
export const localized = z.partialRecord(language, z.string());
export const localDate = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const id = z
  .string()
  .regex(/^[\w-]{1,160}$/, 'must be 1 to 160 letters, digits, hyphens or underscores');

export const errorReply = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReply>;
