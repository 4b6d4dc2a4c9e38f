import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Row';
import { Touchable } from '../controls/Touchable';

type Props = {
  value: number;
  onChange?: (stars: number) => void;
  label?: string;
  size?: number;
};

const STARS = [1, 2, 3, 4, 5];

function iconFor(star: number, value: number): IconName {
  const nearestHalf = Math.round(value * 2) / 2;
  if (nearestHalf >= star) {
    return 'star';
  }
  return nearestHalf > star - 1 ? 'star-half' : 'star-outline';
}

/** A rating out of five; with `onChange`, five large stars to choose from. */
export function Stars({
  value,
  onChange,
  label = 'Rating',
  size = onChange ? 40 : 14,
}: Props) {
  if (!onChange) {
    return (
      <Row
        accessible
        role="img"
        aria-label={`${value} out of 5 stars`}
        gap="none"
      >
        {STARS.map(star => (
          <Icon
            key={star}
            name={iconFor(star, value)}
            size={size}
            tone="star"
          />
        ))}
      </Row>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label} justify="center">
      {STARS.map(star => (
        <Touchable
          key={star}
          role="radio"
          label={star === 1 ? '1 star' : `${star} stars`}
          aria-checked={star === value}
          onPress={() => onChange(star)}
        >
          <Row justify="center">
            <Icon
              name={iconFor(star, value)}
              size={size}
              tone={star <= value ? 'star' : 'outline'}
            />
          </Row>
        </Touchable>
      ))}
    </Row>
  );
}
