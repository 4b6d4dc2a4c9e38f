import { Linking, NativeModules, Platform, Share } from 'react-native';
import type { Links } from '..';

/** On iOS, ios/Tallyfork/LaunchLinkModule.swift has it and `Linking` does not. */
const launchLink: Links['initial'] = async () =>
  Platform.OS === 'ios'
    ? ((await NativeModules.LaunchLink.take()) ?? null)
    : Linking.getInitialURL();

export const createLinks = (origin: string): Links => ({
  origin,
  initial: launchLink,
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
