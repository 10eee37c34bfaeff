import type { PhoneServices } from '../../../src/services/Services';

/** The browser's file chooser and downloads stand in for the system dialogs. */
export const browserFiles: PhoneServices['files'] = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (file === undefined) {
      return null;
    }
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async saveHtmlFile(fileName, html) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
