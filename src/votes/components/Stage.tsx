import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { durations } from '../../theme';

/** One step of a vote. It ignores touches at first, so that a double tap on the last step's button cannot press one of its own. */
export function Stage({ name, children }: PropsWithChildren<{ name: string }>) {
  const [awake, setAwake] = useState(name);
  useEffect(() => {
    const timer = setTimeout(() => setAwake(name), durations.doubleTap);
    return () => clearTimeout(timer);
  }, [name]);
  return (
    <View style={styles.stage}>
      {children}
      {awake !== name && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
