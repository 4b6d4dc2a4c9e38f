import { DishFan } from '../../auth/components/DishFan';
import {
  Button,
  Card,
  GradientHeader,
  ListRow,
  Screen,
  Stack,
  Text,
} from '../../components';
import { CuisineChart } from '../insights/CuisineChart';
import { TonightLink } from '../tonight/TonightLink';

const perks = [
  {
    dish: 'heart',
    title: 'Places you’ll love',
    subtitle: 'Learned from your votes, reviews and favourites.',
  },
  {
    dish: 'party',
    title: 'Picks for your group',
    subtitle: 'Three places for all your tastes, ready for a vote.',
  },
  {
    dish: 'chart',
    title: 'Group insights',
    subtitle: 'What you all like, and what dinner usually costs.',
  },
] as const;

const exampleCuisines = [
  { cuisine: 'thai', fans: 5 },
  { cuisine: 'pizza', fans: 4 },
  { cuisine: 'mexican', fans: 2 },
] as const;

export function Upsell({ onUnlock }: { onUnlock(): void }) {
  return (
    <Screen
      hero={
        <GradientHeader overlap>
          <Stack align="center" gap="xs">
            <DishFan />
            <Text variant="hero" tone="white" align="center" heading>
              Picks that know you
            </Text>
            <Text tone="white" align="center">
              They get better with every vote.
            </Text>
          </Stack>
        </GradientHeader>
      }
      footer={
        <Button
          label="Unlock with Premium"
          icon="sparkles"
          variant="gradient"
          onPress={onUnlock}
        />
      }
    >
      <Card>
        {perks.map(perk => (
          <ListRow key={perk.dish} {...perk} />
        ))}
      </Card>
      <CuisineChart
        cuisines={exampleCuisines}
        memberCount={5}
        note="An example, for a group of five."
      />
      <TonightLink title="Always free" />
    </Screen>
  );
}
