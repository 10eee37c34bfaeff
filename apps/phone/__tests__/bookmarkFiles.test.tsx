import { screen } from '@testing-library/react-native';
import { selectBookmarks } from '../../../src/bookmarks/bookmarkSelectors';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  renderPhoneApp,
  TIDES,
} from './support/renderPhoneApp';

jest.useFakeTimers();

function createFile(text: string) {
  return {
    byteCount: null,
    readBytes: async () => new TextEncoder().encode(text),
  };
}

function createExport(urls: string[]) {
  const links = urls.map(url => `<DT><A HREF="${url}">Page</A>`);
  return createFile(`<!DOCTYPE NETSCAPE-Bookmark-file-1>${links.join('')}`);
}

async function renderSettings(bookmarks = [TIDES]) {
  const phone = await renderPhoneApp({ bookmarks });
  await openSection('Settings');
  return phone;
}

describe('import', () => {
  async function importFile(file: unknown) {
    const phone = await renderSettings();
    phone.files.pickFile.mockResolvedValue(file);
    await pressButton(/^Import bookmarks/);
    await pressButton('Choose file');
    return phone;
  }

  it('opens the picker once on a double tap', async () => {
    const { files } = await importFile(new Promise(() => {}));
    await pressButton('Choose file');
    expect(files.pickFile).toHaveBeenCalledTimes(1);
  });

  it('counts added, already saved and skipped bookmarks', async () => {
    await importFile(
      createExport([
        'https://a.example',
        'https://b.example',
        TIDES.url,
        'ftp://c.example',
      ]),
    );
    await advanceTime(100);
    expect(screen.getByLabelText('Added: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Already saved: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
  });

  it('shows progress instead of the button', async () => {
    await importFile({ byteCount: 1, readBytes: () => new Promise(() => {}) });
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 0,
    });
    expect(screen.queryByText('Choose file')).toBeNull();
  });

  it.each([
    ['That file is too large', { ...createFile(''), byteCount: 21 * 2 ** 20 }],
    [
      'Too many bookmarks',
      createExport(
        Array.from(
          { length: 10_001 },
          (_, index) => `https://a.example/${index}`,
        ),
      ),
    ],
    ['That file is empty', createFile('')],
    ["That's a ZIP archive", createFile('PK\u0003\u0004')],
    ["That isn't a bookmarks file", createFile('<h1>Article</h1>')],
    ['No bookmarks found', createExport([])],
    [
      "Couldn't read that file",
      { byteCount: 1, readBytes: () => Promise.reject(new Error('EIO')) },
    ],
  ])('says "%s" and changes nothing', async (expectedTitle, file) => {
    const { readStoredState } = await importFile(file);
    await advanceTime(100);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(selectBookmarks(await readStoredState())).toHaveLength(1);
  });

  it('stays ready after the picker is canceled', async () => {
    await importFile(null);
    expect(getButton('Choose file')).toBeOnTheScreen();
  });

  it('reports a picker that fails', async () => {
    const { files } = await importFile(null);
    files.pickFile.mockRejectedValue(new Error('No provider'));
    await pressButton('Choose file');
    expect(screen.getByText("Couldn't read that file")).toBeOnTheScreen();
  });

  it('completes on Retry after a failed write', async () => {
    const { storage } = await importFile(createExport(['https://a.example']));
    const setMany = jest
      .spyOn(storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await advanceTime(100);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    setMany.mockRestore();
    await pressButton('Retry');
    expect(screen.getByText('Bookmarks imported')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('saves a dated file and confirms the count', async () => {
    jest.setSystemTime(new Date('2027-03-01T12:00'));
    const { files } = await renderSettings();
    files.saveHtmlFile.mockResolvedValue(true);
    await pressButton(/^Export bookmarks/);
    expect(files.saveHtmlFile).toHaveBeenCalledWith(
      'porthole-bookmarks-2027-03-01.html',
      expect.stringContaining(TIDES.url),
    );
    expect(screen.getByText('1 bookmark exported')).toBeOnTheScreen();
  });

  it('confirms nothing after the dialog is canceled', async () => {
    const { files } = await renderSettings();
    files.saveHtmlFile.mockResolvedValue(false);
    await pressButton(/^Export bookmarks/);
    expect(screen.queryByText(/exported/)).toBeNull();
  });

  it('reports a failed save', async () => {
    const { files } = await renderSettings();
    files.saveHtmlFile.mockRejectedValue(new Error('EACCES'));
    await pressButton(/^Export bookmarks/);
    expect(screen.getByText(/Couldn't save the file/)).toBeOnTheScreen();
  });

  it('opens no dialog without bookmarks', async () => {
    const { files } = await renderSettings([]);
    await pressButton(/^Export bookmarks/);
    expect(
      screen.getByText('There are no bookmarks to export.'),
    ).toBeOnTheScreen();
    expect(files.saveHtmlFile).not.toHaveBeenCalled();
  });
});
