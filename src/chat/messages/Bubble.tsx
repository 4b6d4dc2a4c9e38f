import type { ReactNode } from 'react';
import { Text, Touchable } from '../../components';
import { useOpenLink } from '../../sharing/useOpenLink';
import { makeStyles, radii, spacing } from '../../theme';
import { piecesOf } from './piecesOf';

type Props = {
  body: string;
  look: 'mine' | 'unsent' | 'theirs';
  /** Who and when, said before the words. */
  spokenIntro: string;
  opensRun: boolean;
  onOpenMenu(): void;
  /** Drawn above the words. */
  children?: ReactNode;
};

/** A message's words. To a screen reader it is one button, whose menu also holds its links. */
export function Bubble({
  body,
  look,
  spokenIntro,
  opensRun,
  onOpenMenu,
  children,
}: Props) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const isFilled = look === 'mine';
  const side = look === 'theirs' ? 'left' : 'right';
  return (
    <Touchable
      label={`${spokenIntro}: ${body}`}
      accessibilityHint="Shows what you can do with this message"
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[
        styles.bubble,
        styles[look],
        styles[side],
        !opensRun && styles[`${side}InRun`],
      ]}
    >
      {children}
      <Text variant="lead" tone={isFilled ? 'onAction' : 'ink'}>
        {piecesOf(body).map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              tone={isFilled ? 'onAction' : 'action'}
              onPress={() => openLink(url)}
              onLongPress={onOpenMenu}
              style={styles.link}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    // Stacked accents would otherwise spill over the neighbours.
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: 20,
  },
  mine: { backgroundColor: colors.action },
  unsent: {
    backgroundColor: colors.tint,
    boxShadow: `inset 0 0 0 1px ${colors.tintEdge}`,
  },
  theirs: { backgroundColor: colors.card, boxShadow: shadows.card },
  right: { borderBottomRightRadius: radii.tag },
  rightInRun: { borderTopRightRadius: radii.tag },
  left: { borderBottomLeftRadius: radii.tag },
  leftInRun: { borderTopLeftRadius: radii.tag },
  link: { textDecorationLine: 'underline' },
}));
