import { useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { QrScanner, ViewfinderProps } from '../scanner';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function Viewfinder({ onScan, onFail }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const isInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'active',
  );
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: ([code]) => code?.value && onScan(code.value),
  });
  return (
    device && (
      <Camera
        device={device}
        isActive={isInFront}
        codeScanner={codeScanner}
        onError={onFail}
        // Android's default surface ignores its parent's rounded corners.
        androidPreviewViewType="texture-view"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

const hasBackCamera = () =>
  Camera.getAvailableCameraDevices().some(
    ({ position }) => position === 'back',
  );

export const scanner: QrScanner = {
  requestPermission: async () =>
    hasBackCamera() && (await Camera.requestCameraPermission()) === 'granted',
  Viewfinder,
};
