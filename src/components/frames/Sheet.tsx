import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../../theme';
import { Row } from '../basics/Row';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { Overlay } from './Overlay';

type Props = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called once it has left the screen: the moment to open another sheet or dialog. */
  onHidden?: () => void;
  /** Stays beneath the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet that scrolls, stays above the keyboard and keeps its children 12 apart. */
export function Sheet({ title, footer, children, ...overlay }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} placement="bottom" {...overlay}>
      <View
        tabIndex={-1}
        style={[styles.sheet, { paddingBottom: Math.max(bottom, spacing.sm) }]}
      >
        <Row style={styles.top}>
          <Text variant="section" heading grow>
            {title}
          </Text>
          <IconButton
            icon="close"
            label="Close"
            tone="muted"
            onPress={overlay.onClose}
          />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    outlineStyle: 'solid',
    outlineWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  top: {
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
