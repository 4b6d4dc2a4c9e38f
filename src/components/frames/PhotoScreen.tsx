import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing, touchSize, useTheme } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Header, type HeaderProps } from './Header';
import { LightStatusBar } from './LightStatusBar';
import { Screen } from './Screen';

type Props = Pick<HeaderProps, 'leave' | 'right'> & {
  /** Shown in the top bar once the photo has gone. */
  title: string | undefined;
  photo: ReactNode;
  /** A taller photo with a straight edge, for a first card that overlaps it. */
  poster?: boolean;
  footer: ReactNode;
  children: ReactNode;
};

const BAR_HEIGHT = 68;
const FADE_DISTANCE = 56;
const LEAST_PHOTO_HEIGHT = 220;

/** A screen whose content slides up over its photo, which collapses into a top bar. */
export function PhotoScreen({
  title,
  photo,
  poster,
  leave,
  right,
  footer,
  children,
}: Props) {
  const { black } = useTheme().colors;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.max(
    useWindowDimensions().height * (poster ? 0.38 : 0.33),
    LEAST_PHOTO_HEIGHT,
  );
  const collapsedAt = height - radii.sheet - top - BAR_HEIGHT;
  const isStill = useReducedMotion();

  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => {
    scrolled.value = event.contentOffset.y;
  });
  // The photo trails the content, and stretches when pulled down.
  const trailing = useAnimatedStyle(() => {
    const by = isStill ? 0 : Math.min(scrolled.value, height);
    return {
      transform: [
        { translateY: by / 2 },
        { scale: 1 - Math.min(by, 0) / height },
      ],
    };
  });
  const fadingIn = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrolled.value,
      [collapsedAt - FADE_DISTANCE, collapsedAt],
      [0, 1],
      'clamp',
    ),
  }));

  const header = (
    <>
      <LightStatusBar />
      <Gradient
        colors={[black, black]}
        opacities={[0.45, 0]}
        direction="down"
        style={[styles.shade, { height: top + BAR_HEIGHT }]}
      />
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          { paddingTop: top, height: top + BAR_HEIGHT },
          fadingIn,
        ]}
      >
        <Gradient />
        <Text
          variant="heading"
          tone="white"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      </Animated.View>
      <Header variant="overPhoto" leave={leave} right={right} />
    </>
  );

  return (
    <Screen header={header} footer={footer} scroll={false} padded={false}>
      <Animated.ScrollView
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.atLeastFull}
      >
        <Animated.View style={[{ height }, trailing]}>{photo}</Animated.View>
        <Stack
          padding="lg"
          style={[
            styles.page,
            !poster && styles.sheet,
            !footer && { paddingBottom: spacing.lg + bottom },
          ]}
        >
          {children}
        </Stack>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, gradients }) => ({
  shade: { zIndex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg + touchSize + spacing.md,
    backgroundColor: gradients.action[0],
    pointerEvents: 'none',
  },
  atLeastFull: { flexGrow: 1 },
  page: { flexGrow: 1, backgroundColor: colors.page },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
