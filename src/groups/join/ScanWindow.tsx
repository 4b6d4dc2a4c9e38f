import { useRef } from 'react';
import { View } from 'react-native';
import { Pill } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { ViewfinderProps } from '../../services/scanner';
import { makeStyles, radii, spacing } from '../../theme';

/** The camera behind a frame to aim with. It reports a code once, however long that stays in view. */
export function ScanWindow({ onScan, onFail }: ViewfinderProps) {
  const styles = useStyles();
  const { Viewfinder } = useServices().scanner;
  const lastSeen = useRef<string>(undefined);

  function see(text: string) {
    if (text !== lastSeen.current) {
      lastSeen.current = text;
      onScan(text);
    }
  }

  return (
    <View style={styles.window}>
      <Viewfinder onScan={see} onFail={onFail} />
      <View style={styles.frame} />
      <Pill tone="overPhoto" label="Point at your friend’s QR code" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  frame: {
    width: '55%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: colors.white,
  },
}));
