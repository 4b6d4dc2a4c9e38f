import { MAX_OWN_PLACES, type Group } from '../../../../domain';
import { Button, Card, Header, ListRow, Screen } from '../../../components';
import { SearchCenterSheet } from '../../../location';
import { useNow } from '../../../store';
import { dayAndTimeWords } from '../../../time';
import type { NewVote } from '../useNewVote';
import { FiltersCard } from './FiltersCard';
import { StartBar } from './StartBar';
import { TimingCard } from './TimingCard';
import { WhereCard } from './WhereCard';

type Props = { vote: NewVote; group: Group; needs: string };

export function NewVoteForm({ vote, group, needs }: Props) {
  const { form, where, ownPlaces } = vote;
  const { filters, mealAt } = form.choices;
  const now = useNow();
  const ownCount = ownPlaces.ids.length;
  return (
    <Screen
      header={
        <Header
          title="New vote"
          subtitle={
            form.isPlanned && mealAt ? dayAndTimeWords(mealAt, now) : undefined
          }
          leave="close"
          right={<Button variant="link" label="Reset" onPress={vote.reset} />}
        />
      }
      footer={<StartBar vote={vote} group={group} needs={needs} />}
    >
      <WhereCard
        where={where}
        filters={filters}
        onChange={form.changeFilters}
      />
      <FiltersCard
        filters={filters}
        isMealNow={mealAt === undefined}
        onChange={form.changeFilters}
      />
      <TimingCard form={form} />
      <Card padding="md">
        {/* A count and no names: Google's content may not share a screen with the Mapbox map. */}
        <ListRow
          icon={ownCount > 0 ? 'checkmark' : 'add'}
          title="Your own places"
          subtitle={
            ownCount > 0
              ? `${ownCount} on the ballot`
              : `Add up to ${MAX_OWN_PLACES} by name`
          }
          chevron
          onPress={ownPlaces.pick}
        />
      </Card>
      <SearchCenterSheet where={where} />
    </Screen>
  );
}
