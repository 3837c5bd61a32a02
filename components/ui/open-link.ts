import { Linking } from 'react-native';
import { showToast } from './toast';

/** Opens an address outside the app, and says so if nothing on the phone can. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: `Couldn’t open ${url}` }));
}
