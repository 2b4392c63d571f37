import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { PREVIEW_FLAG } from '@/domain/pages/address';

import { showError } from './toast';

export function openPublishedPage(url: string) {
  openBrowserAsync(`${url}?${PREVIEW_FLAG}`).catch(showError);
}

export function sharePageLink(title: string, url: string) {
  // Android's share sheet takes only a message.
  Share.share({ title, message: url }).catch(showError);
}
