import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { percentEncodeAfterEncoding } from '@exodus/bytes/whatwg.js';

export type FormEntry = [name: string, value: string];

/** The printable characters of the URL Standard's form percent-encode set, in code point order. */
const PERCENT_ENCODE_SET = ' !"#$%&\'()+,/:;<=>?@[\\]^`{|}~';
/** The Encoding Standard has no encoder for these. */
const DECODE_ONLY_ENCODING = /^(?:utf-16|replacement)/;

/** Serializes as `application/x-www-form-urlencoded`. An unusable `encodingLabel` means UTF-8. */
export function encodeEntries(
  entries: FormEntry[],
  encodingLabel: string,
): string {
  const name = normalizeEncoding(encodingLabel);
  const encoding =
    name === null || DECODE_ONLY_ENCODING.test(name) ? 'utf-8' : name;
  const encodeText = (text: string): string =>
    percentEncodeAfterEncoding(encoding, text, PERCENT_ENCODE_SET, true);
  return entries.map(entry => entry.map(encodeText).join('=')).join('&');
}
