/** A shorter remainder may be only a public suffix, such as `co.uk`. */
const MIN_WHOLE_LABELS_LENGTH = 10;

/**
 * Shortens `host` to `maxLength` characters from the left, because its end
 * names the owner: `bank.example.com.example.net` belongs to `example.net`.
 */
export function elideHost(host: string, maxLength: number): string {
  if (host.length <= maxLength) {
    return host;
  }
  const wholeLabels = host.slice(
    host.indexOf('.', host.length - maxLength) + 1,
  );
  const isInformative =
    wholeLabels !== host && wholeLabels.length >= MIN_WHOLE_LABELS_LENGTH;
  return `…${isInformative ? wholeLabels : host.slice(1 - maxLength)}`;
}
