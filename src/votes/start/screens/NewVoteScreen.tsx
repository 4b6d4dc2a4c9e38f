import type { Group } from '../../../../domain';
import { EmptyState, Header, Loaded, Screen } from '../../../components';
import { useGroup } from '../../../groups/useGroup';
import type { ScreenProps } from '../../../types/navigation';
import { BuildingBallot } from '../components/BuildingBallot';
import { NewVoteForm } from '../components/NewVoteForm';
import { NoBallot } from '../components/NoBallot';
import { OwnPlaceRefused } from '../components/OwnPlaceRefused';
import type { HeadStart } from '../routes';
import { useNeedsWords } from '../useNeedsWords';
import { useNewVote } from '../useNewVote';

export default function NewVoteScreen({ route }: ScreenProps<'NewVote'>) {
  const group = useGroup(route.params.groupId);
  return group.data ? (
    <Steps group={group.data} headStart={route.params} />
  ) : (
    <Screen header={<Header title="New vote" leave="close" />}>
      <Loaded
        source={group}
        empty={<EmptyState dish="wave" title="This group is gone" />}
      />
    </Screen>
  );
}

function Steps({ group, headStart }: { group: Group; headStart: HeadStart }) {
  const vote = useNewVote(group, headStart);
  const needs = useNeedsWords(group.id, headStart.date);

  if (vote.isBuilding) {
    return <BuildingBallot filters={vote.form.choices.filters} needs={needs} />;
  }
  switch (vote.setback?.outcome) {
    case 'failed':
      return <NoBallot vote={vote} failure={vote.setback.failure} />;
    case 'ownPlaceFiltered':
      return <OwnPlaceRefused vote={vote} {...vote.setback} />;
    default:
      return <NewVoteForm vote={vote} group={group} needs={needs} />;
  }
}
