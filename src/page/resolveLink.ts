import { fromBase64url } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { parseWebUrl, type WebUrl } from '../url/webUrl';
import type { ParsedPage } from './pageModel';

export type LinkTarget =
  | { kind: 'page'; url: string }
  /** A position in the current page. `fragment` has no `#`. */
  | { kind: 'fragment'; fragment: string };

interface ProviderRedirect {
  hostPattern: RegExp;
  path: string;
  readTarget(parameters: WebUrl['searchParams']): string | null;
}

const PROVIDER_REDIRECTS: ProviderRedirect[] = [
  {
    hostPattern: /(?:^|\.)duckduckgo\.com$/,
    path: '/l/',
    readTarget: parameters => parameters.get('uddg'),
  },
  {
    hostPattern: /(?:^|\.)bing\.com$/,
    path: '/ck/a',
    readTarget: parameters => decodeBingTarget(parameters.get('u')),
  },
  {
    hostPattern: /(?:^|\.)google\.com$/,
    path: '/url',
    readTarget: parameters => parameters.get('q') ?? parameters.get('url'),
  },
];

/** Returns null unless `href` leads to an http or https URL. */
export function resolveLink(
  href: string,
  page: Pick<ParsedPage, 'url' | 'baseUrl'>,
): LinkTarget | null {
  const url = parseWebUrl(href, page.baseUrl);
  if (url === null) {
    return null;
  }
  const [documentUrl] = url.href.split('#');
  const isSameDocument =
    url.href.includes('#') && documentUrl === page.url.split('#')[0];
  // Against a `<base>`, `#notes` would leave the page, which authors never intend.
  if (isSameDocument || href.startsWith('#')) {
    return { kind: 'fragment', fragment: url.hash.slice(1) };
  }
  const targetUrl = unwrapRedirect(url);
  return targetUrl === null ? null : { kind: 'page', url: targetUrl.href };
}

function unwrapRedirect(url: WebUrl): WebUrl | null {
  const redirect = PROVIDER_REDIRECTS.find(
    ({ hostPattern, path }) =>
      url.pathname === path && hostPattern.test(url.hostname),
  );
  const target = redirect?.readTarget(url.searchParams);
  return target ? parseWebUrl(target, url.href) : url;
}

/** Bing writes the target as `a1` followed by its base64url encoding. */
function decodeBingTarget(parameter: string | null): string | null {
  if (!parameter?.startsWith('a1')) {
    return null;
  }
  try {
    return utf8toStringLoose(
      fromBase64url(parameter.slice(2), { padding: 'both' }),
    );
  } catch {
    return null;
  }
}
