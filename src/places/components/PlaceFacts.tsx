import { Icon, Text, type TextProps } from '../../components';
import { factsOf, type ShownPlace } from '../placeWords';

type Props = TextProps & { place: ShownPlace; withoutRating?: boolean };

const NO_BREAK_SPACE = '\u00A0';

/** "★ 4.6 · Pizza · $$ · 650 m", wrapping only between facts. */
export function PlaceFacts({
  place,
  withoutRating,
  tone = 'muted',
  ...text
}: Props) {
  return (
    <Text tone={tone} {...text}>
      {place.rating !== undefined && !withoutRating && (
        <>
          <Icon
            name="star"
            size={13}
            tone={tone === 'white' ? 'starOnPhoto' : 'star'}
          />
          {` ${place.rating.toFixed(1)} · `}
        </>
      )}
      {factsOf(place)
        .map(fact => fact.replaceAll(' ', NO_BREAK_SPACE))
        .join(`${NO_BREAK_SPACE}· `)}
    </Text>
  );
}
