import type { Share } from '../../src/services/share/share';

import { showToast } from '../../src/ui/toast';

/** Shows shared text in a toast, and downloads a shared file. */
export const browserShare: Share = {
  async shareText({ message, url }) {
    showToast([message, url].filter(Boolean).join(' '), { type: 'info' });
    return true;
  },

  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
    return true;
  },
};
