import dayjs from 'dayjs';
import { useState } from 'react';
import { selectBookmarks } from '../../../../src/bookmarks/bookmarkSelectors';
import { createBookmarkFile } from '../../../../src/bookmarks/createBookmarkFile';
import { useShowToast } from '../../../../src/components/shared/Toast';
import { useAppStore } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { usePhoneServices } from '../../../../src/services/ServicesContext';

interface BookmarkExport {
  isExporting: boolean;
  exportBookmarks(): Promise<void>;
}

export function useExportBookmarks(): BookmarkExport {
  const store = useAppStore();
  const { files } = usePhoneServices();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportBookmarks(): Promise<void> {
    const text = strings.phone.export;
    const bookmarks = selectBookmarks(store.getState());
    if (bookmarks.length === 0) {
      showToast({ message: text.noBookmarks });
      return;
    }
    setIsExporting(true);
    try {
      const fileName = `porthole-bookmarks-${dayjs().format('YYYY-MM-DD')}.html`;
      if (await files.saveHtmlFile(fileName, createBookmarkFile(bookmarks))) {
        showToast({ message: text.describeExported(bookmarks.length) });
      }
    } catch {
      showToast({ message: text.failed });
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, exportBookmarks };
}
