import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';]+)/i;
const META_CHARSET = /<meta\s[^<>]{0,200}charset[^<>]{1,200}>/i;
/** The sniffer reads 1,024 bytes, but browsers also honour a declaration later in the head. */
const MAX_HEAD_BYTE_COUNT = 16_384;
const UNDECLARED = 'undeclared';
/** Matches a character that only a valid multi-byte UTF-8 sequence decodes to. */
const DECODED_NON_ASCII = /[\u0080-\ufffc]/;

/**
 * Decodes by byte order mark, else by the charset of `contentType`, else by
 * the document's `<meta>` declaration, else as UTF-8 or, failing that, windows-1252.
 */
export function decodeDocument(
  bytes: Uint8Array,
  contentType?: string | null,
): { text: string; encoding: string } {
  const earlyEncoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType ?? '')?.[1],
    defaultEncoding: UNDECLARED,
  });
  const encoding =
    earlyEncoding === UNDECLARED ? findLateEncoding(bytes) : earlyEncoding;
  if (encoding !== UNDECLARED) {
    return { text: legacyHookDecode(bytes, encoding), encoding };
  }
  const text = legacyHookDecode(bytes, 'UTF-8');
  const isSingleByte = text.includes('\ufffd') && !DECODED_NON_ASCII.test(text);
  return isSingleByte
    ? {
        text: legacyHookDecode(bytes, 'windows-1252'),
        encoding: 'windows-1252',
      }
    : { text, encoding: 'UTF-8' };
}

/** The text of `decodeDocument`. */
export function decodeHtml(
  bytes: Uint8Array,
  contentType?: string | null,
): string {
  return decodeDocument(bytes, contentType).text;
}

function findLateEncoding(bytes: Uint8Array): string {
  // In a single-byte encoding, a character's index is also its byte's.
  const head = legacyHookDecode(
    bytes.subarray(0, MAX_HEAD_BYTE_COUNT),
    'windows-1252',
  );
  const metaIndex = head.search(META_CHARSET);
  return metaIndex === -1
    ? UNDECLARED
    : sniffHtmlEncoding(bytes.subarray(metaIndex), {
        defaultEncoding: UNDECLARED,
      });
}
