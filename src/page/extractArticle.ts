import type { ParsedPage } from './pageModel';
import { parsePage } from './parsePage';

export function extractArticle(html: string, url: string): ParsedPage | null {
  const page = parsePage(html, url);
  return page.hasArticle ? page : null;
}
