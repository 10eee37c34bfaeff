import { z } from 'zod';
import { HttpError, type HttpErrorKind } from '../../src/services/HttpClient';

/** Node's `fetch` reports a system or OpenSSL error code in `cause`. */
const fetchErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

export function getErrorKind(error: unknown): HttpErrorKind {
  if (error instanceof HttpError) {
    return error.kind;
  }
  const code = fetchErrorSchema.safeParse(error).data?.cause.code ?? '';
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return 'certificate';
  }
  if (/ENOTFOUND|EAI_AGAIN/.test(code)) {
    return 'unknownHost';
  }
  return /TIMEOUT|ETIMEDOUT/.test(code) ? 'timeout' : 'other';
}
