import { hasGroupPremium } from '../../../domain';
import { Chip, ChipGroup, Stack, Text } from '../../components';
import { groupDish } from '../../groups/groupDish';
import { useNow } from '../../store';
import type { Offer } from './useOffer';

const QUESTION = 'Which group are you treating?';

export function GroupPicker({ offer }: { offer: Offer }) {
  const now = useNow();
  if (offer.groups.length === 0) {
    return null;
  }
  return (
    <Stack role="radiogroup" aria-label={QUESTION} gap="xs">
      <Text tone="muted" aria-hidden>
        {QUESTION}
      </Text>
      <ChipGroup scroll>
        {offer.groups.map(group => (
          <Chip
            key={group.id}
            role="radio"
            label={group.name}
            dish={hasGroupPremium(group, now) ? 'crown' : groupDish(group)}
            selected={group.id === offer.group?.id}
            onPress={() => offer.setGroupId(group.id)}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
