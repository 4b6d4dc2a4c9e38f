import { ActivityIndicator, StatusBar, StyleSheet } from 'react-native';
import { Gradient, Mark, Text, useAnnouncement } from '../../components';
import { spacing, useTheme } from '../../theme';

/** Covers the app for the moment between a sign-in and its first screen. */
export function Waiting({ message }: { message: string }) {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <Gradient
      aria-modal
      role="dialog"
      aria-label={message}
      direction="diagonal"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <StatusBar barStyle="light-content" />
      <Mark size={88} tone="white" />
      <Text variant="title" tone="white">
        {message}
      </Text>
      <ActivityIndicator aria-hidden color={colors.white} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
