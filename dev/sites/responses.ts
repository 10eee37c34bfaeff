import { drawPng, type Picture } from './drawing';
import { PICTURE_SIZE } from './pictures';

export type RouteHandler = (request: Request) => Response | Promise<Response>;

/** Route handlers by URL path. */
export type SampleSite = Record<string, RouteHandler>;

export function createHtmlResponse(
  title: string,
  content: string,
  status = 200,
): Response {
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="/icon.png">
</head>
<body><main>${content}</main></body>
</html>`;
  const headers = { 'content-type': 'text/html; charset=utf-8' };
  return new Response(html, { status, headers });
}

/** A page whose heading is its title. */
export function servePage(title: string, content: string): RouteHandler {
  return () =>
    createHtmlResponse(title, `<h1>${escapeHtml(title)}</h1>${content}`);
}

export function servePicture(picture: Picture): RouteHandler {
  let png: Uint8Array<ArrayBuffer> | undefined;
  return () => {
    png ??= new Uint8Array(drawPng(picture));
    return new Response(png, { headers: { 'content-type': 'image/png' } });
  };
}

export function renderFigure(path: string, caption: string): string {
  const { width, height } = PICTURE_SIZE;
  return `<figure>
<img src="${path}" width="${width}" height="${height}" alt="${caption}">
<figcaption>${caption}</figcaption>
</figure>`;
}

export function renderTable(headings: string[], rows: string[][]): string {
  const renderRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  return `<table>
<thead>${renderRow('th', headings)}</thead>
<tbody>${rows.map(row => renderRow('td', row)).join('')}</tbody>
</table>`;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}
