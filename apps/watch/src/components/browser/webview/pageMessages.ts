import { z } from 'zod';

export const MAX_TITLE_LENGTH = 1_000;
export const MAX_ICON_COUNT = 16;
export const MAX_ICON_URL_LENGTH = 2_048;
export const MAX_HTML_LENGTH = 2_000_000;

// JSON escaping can lengthen the HTML.
const MAX_MESSAGE_LENGTH = 2 * MAX_HTML_LENGTH;

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('pageDetails'),
    token: z.string(),
    title: z.string().max(MAX_TITLE_LENGTH),
    iconUrls: z.array(z.string().max(MAX_ICON_URL_LENGTH)).max(MAX_ICON_COUNT),
    hasArticle: z.boolean(),
  }),
  z.object({
    type: z.literal('pageHtml'),
    token: z.string(),
    html: z.string().max(MAX_HTML_LENGTH),
  }),
]);

/**
 * Every frame of a page can post to the app. `token` identifies the script
 * that the app injected into the main frame.
 */
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type PageDetailsMessage = Extract<PageMessage, { type: 'pageDetails' }>;

export function parsePageMessage(data: string): PageMessage | null {
  try {
    return data.length > MAX_MESSAGE_LENGTH
      ? null
      : pageMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}
