import type { Locator } from '@playwright/test';
import type { PageLink } from '../../src/store/recordFields';
import { expect, type Phone } from '../support/fixtures';

/** Pages titled "Page 1" to "Page <count>", on one host so that they share an icon. */
export function createPages(count: number): PageLink[] {
  return Array.from({ length: count }, (_, index) => ({
    url: `https://example.org/${index + 1}`,
    title: `Page ${index + 1}`,
  }));
}

export function createBookmarkFile(pages: PageLink[]): string {
  const links = pages.map(
    ({ url, title }) => `<DT><A HREF="${url}">${title}</A>`,
  );
  return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<DL><p>\n${links.join('\n')}\n</DL>`;
}

export async function openSection(
  phone: Phone,
  name: 'Bookmarks' | 'History' | 'Settings',
): Promise<void> {
  await phone.tapButton('Open menu');
  await phone.tap(phone.page.getByRole('tab', { name }));
  await expect(getHeading(phone, name)).toBeVisible();
}

export function getHeading(phone: Phone, name: string): Locator {
  return phone.page.getByRole('heading', { name, exact: true });
}

export function getInput(phone: Phone, label: string): Locator {
  return phone.page.getByLabel(label, { exact: true }).last();
}

export function getRows(phone: Phone): Locator {
  return phone.page.getByTestId('page-list').getByTestId('page-row');
}

export function getRow(phone: Phone, title: string): Locator {
  return getRows(phone).filter({
    has: phone.page.getByText(title, { exact: true }),
  });
}

export function getDragHandle(phone: Phone, title: string): Locator {
  return getRow(phone, title).getByTestId('drag-handle');
}

/** The mounted rows' titles from top to bottom. Recycling shuffles the DOM order. */
export function getRowTitles(phone: Phone): Promise<string[]> {
  return getRows(phone)
    .getByTestId('page-title')
    .evaluateAll(elements =>
      elements
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map(element => element.textContent),
    );
}

export async function expectRowTitles(
  phone: Phone,
  titles: string[],
): Promise<void> {
  await expect.poll(() => getRowTitles(phone)).toEqual(titles);
}
