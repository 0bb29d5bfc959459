import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share, { Social } from 'react-native-share';
import type { Sharing } from '../types';

export const sharing: Sharing = {
  async shareText({ title, message }) {
    const { success } = await Share.open({ title, subject: title, message, failOnCancel: false });
    return success ? 'shared' : 'dismissed';
  },
  async composeSms(message) {
    // The Android implementation dereferences `recipient` even when there is none.
    await Share.shareSingle({ social: Social.Sms, message, recipient: '' });
  },
  copyText(text) {
    Clipboard.setString(text);
    return Promise.resolve();
  },
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
};
