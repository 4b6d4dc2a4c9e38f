import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/** The camera is asked for only when someone chooses to scan. */
export function useCamera() {
  const { scanner, links } = useServices();
  const [status, setStatus] = useState<'off' | 'on' | 'unavailable'>('off');
  return {
    status,
    async open() {
      Keyboard.dismiss();
      const isAllowed = await scanner.requestPermission().catch(() => false);
      setStatus(isAllowed ? 'on' : 'unavailable');
    },
    close: () => setStatus('off'),
    fail: () => setStatus('unavailable'),
    async openSettings() {
      await links.openSettings();
      setStatus('off');
    },
  };
}
