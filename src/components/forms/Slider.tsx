import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { touchSize, useTheme } from '../../theme';

type Props = {
  label: string;
  value: number;
  /** The value as it is spoken, such as "2 km". */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

/** The platform's slider in the app's colours; show its label and value above it. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.brand}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: touchSize } });
