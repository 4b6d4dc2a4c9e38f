import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Place } from '../../../domain';
import { Pill, Row, Touchable } from '../../components';
import { radii, spacing } from '../../theme';
import { PlacePhoto } from '../components/PlacePhoto';
import { usePlacePhoto } from '../usePlacePhoto';
import { PhotoCredit } from './PhotoCredit';

/** A page at rest can be a fraction of a point off, which must not count as showing the next photo. */
const SLIVER = 0.02;

/** A place's photos, side by side. Google bills each, so one is drawn only once its edge comes into view. */
export function Gallery({ place }: { place: Place }) {
  const strip = useRef<ScrollView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(0);
  const [furthest, setFurthest] = useState(0);
  // With no photo to be had, every page would be the same artwork.
  const count = usePlacePhoto(place).url ? place.photoRefs.length : 1;
  const next = (shown + 1) % count;

  function follow(offset: number) {
    const position = width > 0 ? offset / width : 0;
    setShown(clamp(Math.round(position), 0, count - 1));
    setFurthest(reached => Math.max(reached, Math.ceil(position - SLIVER)));
  }

  return (
    <>
      <ScrollView
        ref={strip}
        role="group"
        aria-label="Photos"
        tabIndex={0}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => follow(event.nativeEvent.contentOffset.x)}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        {place.photoRefs.slice(0, count).map((photoRef, index) => (
          <View key={photoRef} style={{ width, height }}>
            {index <= furthest && <PlacePhoto place={place} index={index} />}
          </View>
        ))}
      </ScrollView>
      <Row style={styles.foot}>
        <PhotoCredit place={place} index={shown} />
        {count > 1 && (
          <Touchable
            label={`Photo ${shown + 1} of ${count}. Show the ${next === 0 ? 'first' : 'next'}`}
            onPress={() => strip.current?.scrollTo({ x: next * width })}
            style={styles.counter}
          >
            <Pill
              tone="overPhoto"
              icon="images"
              label={`${shown + 1} / ${count}`}
            />
          </Touchable>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet,
    pointerEvents: 'box-none',
  },
  counter: { marginLeft: 'auto' },
});
