import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Stack } from '../../src/components';
import type { QrScanner } from '../../src/services/scanner';
import type { Controls } from './controls';

/** A camera that sees whatever the dev page or a journey holds up to it. */
export const createScanner = (controls: Controls): QrScanner => ({
  requestPermission: async () => !controls.isOn('cameraDenied'),
  Viewfinder({ onScan }) {
    useEffect(() => controls.on('scan', onScan), [onScan]);
    return (
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="qr-code" size={96} tone="glass" />
      </Stack>
    );
  },
});
