import { fromBase64url } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { parseWebUrl, type WebUrl } from '../url/webUrl';
import { getSameDocumentFragment } from './session/fragment';
import type { ParsedPage } from './pageModel';

export type LinkTarget =
  | { kind: 'page'; url: string }
  /** A position in the current page. `fragment` has no `#`. */
  | { kind: 'fragment'; fragment: string };

interface ProviderRedirect {
  hostPattern: RegExp;
  pathPattern: RegExp;
  readTarget(url: WebUrl): string | null;
}

const PROVIDER_REDIRECTS: ProviderRedirect[] = [
  {
    hostPattern: /(?:^|\.)duckduckgo\.com$/,
    pathPattern: /^\/l\/$/,
    readTarget: ({ searchParams }) => searchParams.get('uddg'),
  },
  {
    hostPattern: /(?:^|\.)bing\.com$/,
    pathPattern: /^\/ck\/a$/,
    readTarget: ({ searchParams }) => decodeBingTarget(searchParams.get('u')),
  },
  {
    hostPattern: /(?:^|\.)google\.com$/,
    pathPattern: /^\/url$/,
    readTarget: ({ searchParams }) =>
      searchParams.get('q') ?? searchParams.get('url'),
  },
  {
    hostPattern: /^r\.search\.yahoo\.com$/,
    pathPattern: /\/RU=/,
    readTarget: ({ pathname }) => decodeYahooTarget(pathname),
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
  const isSameDocument = getSameDocumentFragment(url.href, page.url) !== null;
  // Against a `<base>`, `#notes` would leave the page, which authors never intend.
  if (isSameDocument || href.startsWith('#')) {
    return { kind: 'fragment', fragment: url.hash.slice(1) };
  }
  const targetUrl = unwrapRedirect(url);
  return targetUrl === null ? null : { kind: 'page', url: targetUrl.href };
}

function unwrapRedirect(url: WebUrl): WebUrl | null {
  const redirect = PROVIDER_REDIRECTS.find(
    ({ hostPattern, pathPattern }) =>
      pathPattern.test(url.pathname) && hostPattern.test(url.hostname),
  );
  const target = redirect?.readTarget(url);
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

/** Yahoo writes the percent-encoded target as the path segment `RU=`. */
function decodeYahooTarget(pathname: string): string | null {
  try {
    return decodeURIComponent(pathname.split('/RU=')[1].split('/')[0]);
  } catch {
    return null;
  }
}
