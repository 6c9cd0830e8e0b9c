import Share from 'react-native-share';
import type { ShareSheet } from '../fileExchange';
import { encodeFileUrl } from './fileUrls';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const url = encodeFileUrl(path);
    const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
    return success;
  },
};
