import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileTransfer } from '../types';
import { awaitTransfer } from './transferTimeout';

export const fileTransfer: FileTransfer = {
  async downloadFile({ url, headers }, { fileName, mimeType }) {
    // The file provider of react-native-share exposes the cache directory.
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName.replace(/[^\w.-]/g, '_')}`;
    const response = await awaitTransfer(BlobUtil.config({ path }).fetch('GET', url, headers));
    const { status } = response.info();

    if (status < 200 || status >= 300) {
      const bodyText = String(await BlobUtil.fs.readFile(path, 'utf8').catch(() => ''));
      await BlobUtil.fs.unlink(path);
      return { status, bodyText };
    }
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    return { status, bodyText: '' };
  },
};
