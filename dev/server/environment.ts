import { resolve } from 'node:path';

export const previewHost = '127.0.0.1';
export const previewPort = Number(process.env.PREVIEW_PORT ?? 15173);
export const previewOrigin = `http://${previewHost}:${previewPort}`;

/** One directory per port, so that concurrent runs share no files. */
export const outputDirectory = resolve(`build/preview-${previewPort}`);

/** The HTML entry points of a production build. */
export const pageNames = (
  process.env.PREVIEW_PAGES ?? 'index,watch,phone'
).split(',');

/** Whether the proxy fetches the URLs that no sample site serves. */
export const isInternetEnabled = process.env.PREVIEW_INTERNET === 'on';
