/** The first letter or digit of `title`, with its combining marks, in upper case. */
export function getInitial(title: string): string {
  const [letter] =
    /[\p{L}\p{N}]\p{M}*/u.exec(title) ?? Array.from(title.trim());
  if (letter === undefined) {
    return '?';
  }
  const upperCaseLetter = letter.toUpperCase();
  // `ß` would become two letters.
  return upperCaseLetter.length === letter.length ? upperCaseLetter : letter;
}

/** A palette index that is the same for `host` on every device. */
export function getTileColorIndex(host: string, colorCount: number): number {
  let hash = 0;
  for (let index = 0; index < host.length; index++) {
    hash = (hash * 31 + host.charCodeAt(index)) % 65521;
  }
  return hash % colorCount;
}
