import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';]+)/i;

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
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bytes, encoding);
}
