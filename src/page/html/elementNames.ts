/** Elements that start and end a line. A label does so because its text moves into its field. */
export const BLOCK_ELEMENTS: ReadonlySet<string> = new Set(
  `address article aside blockquote body caption center dd details dialog div dl dt
   fieldset figcaption figure footer form frame h1 h2 h3 h4 h5 h6 header hgroup html label legend
   li main menu nav ol p pre search section summary table td th tr ul`.split(
    /\s+/,
  ),
);

/** Elements whose content is code, media, a fallback for media or nothing. */
export const UNRENDERED_ELEMENTS: ReadonlySet<string> = new Set([
  'annotation',
  'annotation-xml',
  'audio',
  'canvas',
  'datalist',
  'iframe',
  'noembed',
  'noframes',
  'rp',
  'script',
  'style',
  'svg',
  'template',
  'video',
  'wbr',
]);

export const VOID_ELEMENTS: ReadonlySet<string> = new Set([
  'area',
  'base',
  'br',
  'col',
  'embed',
  'hr',
  'img',
  'input',
  'link',
  'meta',
  'param',
  'source',
  'track',
  'wbr',
]);
