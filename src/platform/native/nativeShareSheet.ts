import Share from 'react-native-share';
import type { ShareSheet } from '../fileExchange';
import { encodeFileUrl } from './fileUrls';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    await Share.open({ url: encodeFileUrl(path), type: mimeType, failOnCancel: false });
  },
};
