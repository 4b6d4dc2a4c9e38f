import type { ComponentProps } from 'react';
import { ListRow, Text, type TextProps } from '../components';
import { Figure } from './Figure';

type Props = Omit<ComponentProps<typeof ListRow>, 'subtitle'> & {
  subtitle?: string;
  figure?: string;
  tone?: TextProps['tone'];
};

/** What fits beside a name on a small phone. */
const LONGEST_BESIDE = 9;

/** A ListRow with an amount at its end, or beneath its title when the amount is long. */
export function AmountRow({
  figure = '',
  tone,
  subtitle,
  trailing,
  ...row
}: Props) {
  const amount = figure ? <Figure tone={tone}>{figure}</Figure> : null;
  const isLong = figure.length > LONGEST_BESIDE;
  return (
    <ListRow
      {...row}
      subtitle={
        <>
          {isLong && amount}
          {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
        </>
      }
      trailing={
        <>
          {!isLong && amount}
          {trailing}
        </>
      }
    />
  );
}
