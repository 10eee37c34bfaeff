/** For attribute values and other text that is shown on one line. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** The first of `candidates` that is not blank, on one line, or an empty string. */
export function selectText(...candidates: (string | undefined)[]): string {
  return collapseWhitespace(candidates.find(text => text?.trim()) ?? '');
}
