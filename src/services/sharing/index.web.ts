import {exportText} from 'i18n/en/export';
import type {Sharing} from './types';

export const sharing: Sharing = {
  async sharePdf({html}) {
    const page = new Blob([html], {type: 'text/html;charset=utf-8'});
    if (!window.open(URL.createObjectURL(page))) {
      throw new Error(exportText.tabBlocked);
    }
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
