import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../components';

/** An amount at the end of a row. The words beside it wrap; it never does. */
export function Figure(props: Omit<TextProps, 'style'>) {
  return <Text variant="title" tabular style={styles.whole} {...props} />;
}

const styles = StyleSheet.create({ whole: { flexShrink: 0 } });
