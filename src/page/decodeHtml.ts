import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';]+)/i;
const META_CHARSET = /<meta\s[^<>]{0,200}charset[^<>]{1,200}>/i;
/** The sniffer reads 1,024 bytes, but browsers also honour a declaration later in the head. */
const MAX_HEAD_BYTE_COUNT = 16_384;
const UNDECLARED = 'undeclared';

/**
 * Decodes by byte order mark, else by the charset of `contentType`, else by
 * the document's `<meta>` declaration, else as UTF-8.
 */
export function decodeHtml(
  bytes: Uint8Array,
  contentType?: string | null,
): string {
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType ?? '')?.[1],
    defaultEncoding: UNDECLARED,
  });
  return legacyHookDecode(
    bytes,
    encoding === UNDECLARED ? findLateEncoding(bytes) : encoding,
  );
}

function findLateEncoding(bytes: Uint8Array): string {
  // In a single-byte encoding, a character's index is also its byte's.
  const head = legacyHookDecode(
    bytes.subarray(0, MAX_HEAD_BYTE_COUNT),
    'windows-1252',
  );
  const metaIndex = head.search(META_CHARSET);
  return metaIndex === -1
    ? 'UTF-8'
    : sniffHtmlEncoding(bytes.subarray(metaIndex), {
        defaultEncoding: 'UTF-8',
      });
}
