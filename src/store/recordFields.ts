import { z } from 'zod';
import { getDisplayHost, getHost, normalizeUrl } from '../url/webUrl';

export const MAX_TITLE_LENGTH = 120;
const MAX_URL_LENGTH = 8192;

/** Epoch milliseconds, within the range of `Date`. */
export const timeSchema = z.int().min(0).max(8.64e15);

export const livePageFields = {
  url: z
    .string()
    .max(MAX_URL_LENGTH)
    .regex(/^https?:\/\/[^/]/),
  // `max` counts UTF-16 code units, and a code point takes up to two.
  title: z
    .string()
    .min(1)
    .max(MAX_TITLE_LENGTH * 2),
  faviconKey: z.string().nullable(),
  deleted: z.literal(false),
};

export const tombstonePageFields = {
  url: z.literal(''),
  title: z.literal(''),
  faviconKey: z.null(),
  deleted: z.literal(true),
};

/** A tombstone keeps nothing that identifies the page. */
export const TOMBSTONE_VALUES = {
  url: '',
  title: '',
  faviconKey: null,
  deleted: true,
} as const;

export interface PageLink {
  url: string;
  title: string;
}

export interface PageFields extends PageLink {
  faviconKey: string;
  deleted: false;
}

/** The stored form of `page`, or null when its URL cannot be stored. */
export function createPageFields(page: PageLink): PageFields | null {
  const url = normalizeUrl(page.url);
  if (url === null || url.length > MAX_URL_LENGTH) {
    return null;
  }
  return {
    url,
    title: normalizeTitle(page.title) || normalizeTitle(getDisplayHost(url)),
    faviconKey: getHost(url),
    deleted: false,
  };
}

function normalizeTitle(title: string): string {
  const text = title.replace(/\s+/g, ' ').trim().toWellFormed().normalize();
  if (text.length <= MAX_TITLE_LENGTH) {
    return text;
  }
  const codePoints = Array.from(text.slice(0, MAX_TITLE_LENGTH * 2));
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trimEnd();
}
