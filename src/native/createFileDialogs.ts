import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { toByteArray } from 'react-native-quick-base64';
import type { PhoneServices, PickedFile } from '../services/Services';

export function createFileDialogs(): PhoneServices['files'] {
  return { pickFile, saveHtmlFile };
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: file providers often mislabel bookmark exports.
  const files = await pick().catch(ignoreCancellation);
  if (files === null) {
    return null;
  }
  const { uri, size } = files[0];
  // react-native-fs takes a content URI as it is, and a file URI as a path.
  const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
  return {
    byteCount: size,
    readBytes: async () => toByteArray(await readFile(path, 'base64')),
  };
}

async function saveHtmlFile(fileName: string, html: string): Promise<boolean> {
  // The dialog saves only existing files, and iOS suggests the source's name.
  const temporaryPath = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(temporaryPath, html, 'utf8');
  try {
    const results = await saveDocuments({
      sourceUris: [encodeURI(`file://${temporaryPath}`)],
      fileName,
      mimeType: 'text/html',
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`Saving "${fileName}" failed: ${results[0].error}`);
    }
    return results !== null;
  } finally {
    await unlink(temporaryPath);
  }
}

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
