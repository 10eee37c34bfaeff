import { normalizeUrl } from './webUrl';

export type ClassifiedInput =
  | { kind: 'url' | 'search'; url: string }
  | { kind: 'empty' | 'invalid' | 'unsupportedScheme' };

/** Zero-width and directional marks, which pasted text carries at its ends. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const WEB_SCHEME = /^https?:(?!\s)/i;
const HIERARCHICAL_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
/** Listed by name, because `define:tide` and `site:example.org` are searches. */
const OPAQUE_SCHEME =
  /^(about|blob|chrome|content|data|file|ftp|geo|intent|javascript|magnet|mailto|market|sms|tel|vbscript|view-source):(?!\s|$)/i;
/** Search operators whose value is an e-mail address, which resembles credentials. */
const EMAIL_OPERATOR = /^(from|to|cc|email):[^/]+@/i;
/** Credentials need a password, because `name@example.org` is an e-mail address. */
const AUTHORITY =
  /^(?:[^/?#@:]+:[^/?#@]*@)?(\[[^\]]*\]|[^/?#@:]+)(?::\d+)?(?:[/?#]|$)/;
const DOMAIN_NAME =
  /^(?:[\p{L}\p{M}\p{N}_-]+[.。])+(?:[\p{L}\p{M}]{2,24}|xn--[a-z\d-]+)\.?$/iu;
/** Four octets only: the URL parser would also read `3.14` as an address. */
const IPV4_ADDRESS =
  /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.(?!$)|$)){4}$/;
const IPV6_ADDRESS = /^\[[\da-f.]*:[\da-f:.]+\]$/i;

export function classifyInput(
  text: string,
  queryTemplate: string,
): ClassifiedInput {
  const input = text.replace(INVISIBLE_MARKS, '').trim().toWellFormed();
  if (input === '') {
    return { kind: 'empty' };
  }
  if (WEB_SCHEME.test(input)) {
    return classifyAddress(input);
  }
  if (HIERARCHICAL_SCHEME.test(input) || OPAQUE_SCHEME.test(input)) {
    return { kind: 'unsupportedScheme' };
  }
  if (isSchemelessAddress(input)) {
    return classifyAddress(`https://${input}`);
  }
  return { kind: 'search', url: createSearchUrl(input, queryTemplate) };
}

export function createSearchUrl(query: string, queryTemplate: string): string {
  return queryTemplate.replace('{q}', encodeURIComponent(query));
}

function classifyAddress(address: string): ClassifiedInput {
  const url = normalizeUrl(address);
  return url === null ? { kind: 'invalid' } : { kind: 'url', url };
}

function isSchemelessAddress(input: string): boolean {
  const host = AUTHORITY.exec(input)?.[1];
  if (host === undefined || /\s/.test(input) || EMAIL_OPERATOR.test(input)) {
    return false;
  }
  return (
    host.toLowerCase() === 'localhost' ||
    DOMAIN_NAME.test(host) ||
    IPV4_ADDRESS.test(host) ||
    IPV6_ADDRESS.test(host)
  );
}
