import { readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/cache',
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: base64 => new Uint8Array(Buffer.from(base64, 'base64')),
}));

const picker = { pick: jest.fn(), writeDocuments: jest.fn() };
NativeModules.RNDocumentPicker = picker;
const { createFileDialogs } = require('../../src/native/createFileDialogs');

const { pickFile, saveHtmlFile } = createFileDialogs();
const CANCELLATION = { code: 'OPERATION_CANCELED' };

beforeEach(() => jest.resetAllMocks());

describe('pickFile', () => {
  it("provides the file's size and bytes", async () => {
    picker.pick.mockResolvedValue([{ uri: 'content://files/1', size: 2 }]);
    readFile.mockResolvedValue('aGk=');

    const file = await pickFile();

    expect(file.byteCount).toBe(2);
    expect(await file.readBytes()).toEqual(new Uint8Array([104, 105]));
  });

  it.each([
    [
      'file:///tmp/Safari%20Bookmarks.html',
      'file:///tmp/Safari Bookmarks.html',
    ],
    ['content://files/primary%3Aa.html', 'content://files/primary%3Aa.html'],
  ])('reads %s as %s', async (uri, expectedPath) => {
    picker.pick.mockResolvedValue([{ uri, size: 0 }]);
    readFile.mockResolvedValue('');

    await (await pickFile()).readBytes();

    expect(readFile).toHaveBeenCalledWith(expectedPath, 'base64');
  });

  it('resolves to null when the user cancels', async () => {
    picker.pick.mockRejectedValue(CANCELLATION);

    expect(await pickFile()).toBeNull();
  });

  it('rejects when the dialog fails', async () => {
    picker.pick.mockRejectedValue(new Error('no provider'));

    await expect(pickFile()).rejects.toThrow('no provider');
  });
});

describe('saveHtmlFile', () => {
  it('passes a temporary file to the dialog', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: null }]);

    expect(await saveHtmlFile('a.html', '<p>')).toBe(true);
    expect(writeFile).toHaveBeenCalledWith(
      '/app data/cache/a.html',
      '<p>',
      'utf8',
    );
    expect(picker.writeDocuments.mock.lastCall[0].sourceUris).toEqual([
      'file:///app%20data/cache/a.html',
    ]);
  });

  it('resolves to false when the user cancels', async () => {
    picker.writeDocuments.mockRejectedValue(CANCELLATION);

    expect(await saveHtmlFile('a.html', '')).toBe(false);
  });

  it('rejects when the result carries an error', async () => {
    picker.writeDocuments.mockResolvedValue([{ error: 'disk full' }]);

    await expect(saveHtmlFile('a.html', '')).rejects.toThrow('disk full');
  });

  it('deletes the temporary file after a failure', async () => {
    picker.writeDocuments.mockRejectedValue(new Error('no provider'));

    await saveHtmlFile('a.html', '').catch(() => {});

    expect(unlink).toHaveBeenCalledWith('/app data/cache/a.html');
  });
});
