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
import { Gradient, Header, Screen, Stack, Text } from '../../components';
import { makeStyles, radii, spacing, touchSize } from '../../theme';

type Props = {
  /** Shown in the top bar once the photo has gone. */
  title: string | undefined;
  photo: ReactNode;
  right: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

const BAR_HEIGHT = 68;
const FADE_DISTANCE = 56;
const LEAST_PHOTO_HEIGHT = 220;

/** A screen whose content slides up over its photo, which collapses into a top bar. */
export function PhotoScreen({ title, photo, right, footer, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.max(useWindowDimensions().height / 3, LEAST_PHOTO_HEIGHT);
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
      <Header variant="overPhoto" right={right} />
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
            styles.sheet,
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
  sheet: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
}));
