import { Linking, Share } from 'react-native';
import type { Links } from '..';

export const createLinks = (origin: string): Links => ({
  origin,
  initial: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  open: url => Linking.openURL(url),
  async share(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
});
