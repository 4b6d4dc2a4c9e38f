import { createHash } from 'node:crypto';
import { sortBy, sumBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Chance that falls the same way for the same seed. */
export function diceFor(seed: string) {
  const generator = xoroshiro128plus(
    createHash('sha256').update(seed).digest().readInt32BE(),
  );
  // The first numbers after seeding still resemble the seed.
  generator.jump();
  const roll = () => uniformFloat64(generator);

  function weighted<Item>(options: readonly (readonly [Item, number])[]) {
    let mark = roll() * sumBy(options, ([, weight]) => weight);
    const chosen = options.find(([, weight]) => (mark -= weight) < 0);
    if (!chosen) {
      throw new Error('There is nothing to choose from');
    }
    return chosen[0];
  }

  return {
    weighted,
    chance: (share: number) => roll() < share,
    between: (low: number, high: number) => low + roll() * (high - low),
    pick: <Item>(items: readonly Item[]) =>
      weighted(items.map(item => [item, 1] as const)),
    shuffle: <Item>(items: readonly Item[]) =>
      sortBy(
        items.map(item => ({ item, order: roll() })),
        ['order'],
      ).map(({ item }) => item),
  };
}

export type Dice = ReturnType<typeof diceFor>;
