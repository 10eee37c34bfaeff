export function removeFragment(url: string): string {
  return url.split('#', 1)[0];
}

/** The text after `#`, or null when `url` has no fragment. */
export function getFragment(url: string): string | null {
  const index = url.indexOf('#');
  return index === -1 ? null : url.slice(index + 1);
}

/** The fragment of `url` if it addresses the document at `documentUrl`, else null. */
export function getSameDocumentFragment(
  url: string,
  documentUrl: string,
): string | null {
  return removeFragment(url) === removeFragment(documentUrl)
    ? getFragment(url)
    : null;
}
