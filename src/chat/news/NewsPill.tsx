import { StyleSheet } from 'react-native';
import {
  Pill,
  Touchable,
  type IconName,
  type PillTone,
} from '../../components';
import { spacing } from '../../theme';

type Props = { label: string; icon: IconName; tone: PillTone; onPress(): void };

export function NewsPill({ onPress, ...pill }: Props) {
  return (
    <Touchable label={pill.label} onPress={onPress} style={styles.target}>
      <Pill {...pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target is taller than the pill, so it takes its extra height out of the gaps around it.
  target: { alignSelf: 'center', marginVertical: -spacing.md / 2 },
});
