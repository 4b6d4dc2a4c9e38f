import { clamp } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Row } from '../basics/Row';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';

type Props = {
  /** Names the buttons: "Decrease tip" and "Increase tip". */
  label: string;
  value: number;
  valueText?: string;
  min?: number;
  max?: number;
  step?: number;
  onChange: (value: number) => void;
};

/** A number between a minus and a plus. */
export function Stepper({
  label,
  value,
  valueText,
  min = 0,
  max = Infinity,
  step = 1,
  onChange,
}: Props) {
  const move = (by: number) => onChange(clamp(value + by, min, max));
  return (
    <Row gap="xs">
      <IconButton
        variant="tinted"
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text
        variant="title"
        align="center"
        tabular
        aria-live="polite"
        style={styles.value}
      >
        {valueText ?? value}
      </Text>
      <IconButton
        variant="tinted"
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 44 } });
