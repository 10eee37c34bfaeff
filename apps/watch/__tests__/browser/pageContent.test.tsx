import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, queryButton } from '../support/watchActions';
import {
  openSheet,
  pressLink,
  pressSheetButton,
  renderBrowser,
  START_URL,
  swipeRight,
} from './renderBrowser';

jest.useFakeTimers();

const PIXEL =
  'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
const IMAGE_PAGE = '<p>Text</p><img src="/a.png" alt="Harbour">';
const MENU_PAGE =
  '<nav><ul><li><a href="/about">About</a><li><a href="/shop">Shop</a></ul></nav><main><h1>Tides</h1><p>Text</p></main>';
const PARAGRAPH = `<p>${'The Moon pulls on the ocean, and the water follows it around the Earth. '.repeat(6)}</p>`;
const ARTICLE_PAGE = `<title>Tides</title><meta name="author" content="Harbour Office">
<nav><a href="/about">About</a></nav>
<article><h1>Tides</h1><p>Read about the <a href="/about">author</a> of this long report.</p>${PARAGRAPH.repeat(5)}</article>`;

function renderPage(html: string, settings = {}) {
  return renderBrowser({
    pages: { '/': html, '/about': '<p>About us' },
    settings,
  });
}

describe('text', () => {
  it.each([
    ['<p>A <b>word</b>', { fontWeight: '700' }],
    ['<p>A <em>word</em>', { fontStyle: 'italic' }],
    ['<p>A <del>word</del>', { textDecorationLine: 'line-through' }],
    ['<h1>word</h1>', { textAlign: 'center' }],
    ['<pre>word</pre>', { fontSize: 12 }],
    ['<p dir="rtl">word', { textAlign: 'right' }],
  ])('styles %s', async (html, expectedStyle) => {
    await renderPage(html);
    expect(screen.getByText('word')).toHaveStyle(expectedStyle);
  });

  it('shrinks a long headline', async () => {
    await renderPage(`<h1>${'Long headline '.repeat(5)}</h1>`);
    expect(screen.getByRole('heading')).toHaveStyle({ fontSize: 14 });
  });

  it('limits a printed address to two lines', async () => {
    await renderPage('<p class="meta">example.org/a/long/path 2025-07-16</p>');
    expect(screen.getByText(/a\/long\/path/)).toHaveProp('numberOfLines', 2);
  });

  it('numbers an ordered list', async () => {
    await renderPage('<ol><li>One<li>Two</ol>');
    expect(screen.getByText('2.')).toBeOnTheScreen();
  });

  it.each([
    ['3', '³'],
    ['-12', '⁻¹²'],
    ['[1]', '[1]'],
  ])('writes the superscript %s as %s', async (text, expectedText) => {
    await renderPage(`<p>10<sup>${text}</sup>`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the text size setting', async () => {
    await renderPage('<p>word', { textScale: 1.4 });
    expect(screen.getByText('word')).toHaveStyle({ fontSize: 14 * 1.4 });
  });
});

describe('tables', () => {
  const TIDE_TABLE =
    '<table><tr><th>Tide<th>Time<tr><td>High<td>09:41<tr><td>Low<td>15:52</table>';

  it('aligns short columns side by side', async () => {
    await renderPage(TIDE_TABLE);
    expect(screen.getByText('09:41')).toHaveStyle({ textAlign: 'right' });
  });

  it('stacks labelled cells when the columns do not fit', async () => {
    await renderPage(TIDE_TABLE.replace('High', 'Springhochwasserstandsmarke'));
    expect(screen.getByText('Time 09:41')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('makes a link that fills its block a 48 dp target', async () => {
    await renderPage('<p><a href="/about">About</a>');
    expect(screen.getByRole('link')).toHaveStyle({ minHeight: 48 });
  });

  it('offers a meta refresh with a long delay as a button', async () => {
    await renderPage(
      '<meta http-equiv="refresh" content="60; url=/about"><p>Wait',
    );
    await pressButton('Continue to example.org');
    expect(screen.getByText('About us')).toBeOnTheScreen();
  });

  it('explains a link that cannot open', async () => {
    await renderPage('<p>See <a href="https://bad host/">this</a> now');
    await pressLink('this');
    expect(
      screen.getByText("This link can't open on a watch"),
    ).toBeOnTheScreen();
  });
});

describe('sections', () => {
  it('expands on a tap', async () => {
    await renderPage(MENU_PAGE);
    expect(screen.queryByText('About')).toBeNull();
    await pressButton('Menu');
    expect(screen.getByText('About')).toBeOnTheScreen();
  });

  it('stays expanded after going back', async () => {
    await renderPage(MENU_PAGE);
    await pressButton('Menu');
    await pressLink('About');
    await swipeRight();
    expect(queryButton('Menu')).toBeExpanded();
  });
});

describe('images', () => {
  it.each([
    [`src="${PIXEL}" data-src="/real.png"`, 'https://example.org/real.png'],
    ['src="//cdn.example.org/a.png"', 'https://cdn.example.org/a.png'],
  ])('loads an image with %s', async (attributes, uri) => {
    await renderPage(`<p>Text</p><img ${attributes} alt="Harbour">`);
    expect(screen.getByLabelText('Harbour')).toHaveProp('source', { uri });
  });

  it('takes the natural size once loaded', async () => {
    await renderPage(IMAGE_PAGE);
    const size = { width: 100, height: 25 };
    fireEvent(screen.getByLabelText('Harbour'), 'load', {
      nativeEvent: { source: size },
    });
    expect(screen.getByLabelText('Harbour')).toHaveStyle(size);
  });

  it('falls back to the alternative text on an error', async () => {
    await renderPage(IMAGE_PAGE);
    fireEvent(screen.getByLabelText('Harbour'), 'error');
    expect(screen.getByText('Harbour')).toBeOnTheScreen();
  });

  it('shows only the alternative text when images are off', async () => {
    await renderPage(IMAGE_PAGE, { imagesEnabled: false });
    expect(screen.getByText('Harbour')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Harbour')).toBeNull();
  });
});

describe('reader mode', () => {
  async function openReader() {
    const app = await renderPage(ARTICLE_PAGE);
    await pressSheetButton('Reader mode');
    await advanceTime(100);
    return app;
  }

  it('is hidden on a page without an article', async () => {
    await renderPage(MENU_PAGE);
    await openSheet();
    expect(queryButton('Reader mode')).toBeNull();
  });

  it('shows the title and byline without the site menu', async () => {
    await openReader();
    expect(screen.getByRole('heading', { name: 'Tides' })).toBeOnTheScreen();
    expect(screen.getByText('Harbour Office')).toBeOnTheScreen();
    expect(queryButton('Menu')).toBeNull();
  });

  it.each([
    ['the sheet', () => pressSheetButton('Full page')],
    ['a right swipe', swipeRight],
  ])(
    'toggles back through %s without a request',
    async (_name, closeReader) => {
      const { getPageRequests } = await openReader();
      await closeReader();
      expect(queryButton('Menu')).toBeOnTheScreen();
      expect(getPageRequests()).toHaveLength(1);
    },
  );

  it('shows progress during the extraction', async () => {
    await renderPage(ARTICLE_PAGE);
    await openSheet();
    fireEvent.press(screen.getByRole('button', { name: 'Reader mode' }));
    expect(
      screen.getByRole('progressbar', { name: 'Finding the article…' }),
    ).toBeOnTheScreen();
  });

  it('reopens without another extraction', async () => {
    await openReader();
    await swipeRight();
    await openSheet();
    fireEvent.press(screen.getByRole('button', { name: 'Reader mode' }));
    expect(screen.getByText('Harbour Office')).toBeOnTheScreen();
  });

  it('extracts the article again after a reload', async () => {
    const { http } = await openReader();
    http.setPage(
      START_URL,
      ARTICLE_PAGE.replace('Harbour Office', 'Coast Guard'),
    );
    await pressSheetButton('Reload');
    await pressSheetButton('Reader mode');
    await advanceTime(100);
    expect(screen.getByText('Coast Guard')).toBeOnTheScreen();
  });

  it('opens a link as a full page', async () => {
    await openReader();
    await pressLink('author');
    expect(screen.getByText('About us')).toBeOnTheScreen();
  });
});
