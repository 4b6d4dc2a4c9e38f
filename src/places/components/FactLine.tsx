import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconName } from '../../components';
import { typeScale, type ColorName } from '../../theme';

type Props = { icon: IconName; tone: ColorName; children: ReactNode };

/** One thing to know about a place, after a coloured icon. */
export function FactLine({ icon, tone, children }: Props) {
  return (
    <Row align="start">
      <Icon name={icon} size={16} tone={tone} style={styles.icon} />
      <Text>{children}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { lineHeight: typeScale.body.lineHeight },
});
