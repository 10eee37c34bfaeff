import { useRef, useState } from 'react';
import {
  importBookmarkFile,
  type ImportResult,
} from '../../../../src/bookmarks/importBookmarkFile';
import { useAppDispatch } from '../../../../src/hooks/useStore';
import { usePhoneServices } from '../../../../src/services/ServicesContext';

export type ImportState =
  { kind: 'idle' } | { kind: 'importing'; percent: number } | ImportResult;

interface BookmarkImport {
  importState: ImportState;
  /** Opens the file picker and imports the file. Cancelling changes nothing. */
  importFile(): Promise<void>;
}

export function useImportBookmarks(): BookmarkImport {
  const dispatch = useAppDispatch();
  const { files } = usePhoneServices();
  const [importState, setImportState] = useState<ImportState>({ kind: 'idle' });
  // The picker rejects a second request, which would read as an unreadable file.
  const isRunning = useRef(false);

  function showProgress(fraction: number): void {
    setImportState({ kind: 'importing', percent: Math.round(fraction * 100) });
  }

  async function importFile(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      const file = await files.pickFile();
      if (file !== null) {
        showProgress(0);
        setImportState(await dispatch(importBookmarkFile(file, showProgress)));
      }
    } catch {
      setImportState({ kind: 'unreadable' });
    } finally {
      isRunning.current = false;
    }
  }

  return { importState, importFile };
}
