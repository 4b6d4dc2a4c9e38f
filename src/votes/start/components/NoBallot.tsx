import {
  loosen,
  refusals,
  type BallotFailure,
  type FilterName,
} from '../../../../domain';
import { causeWords, loosenWords } from '../setbackWords';
import type { NewVote } from '../useNewVote';
import { SetbackScreen } from './SetbackScreen';

type Props = { vote: NewVote; failure: BallotFailure };

export function NoBallot({ vote, failure }: Props) {
  function offerToLoosen(name: FilterName) {
    const filters = loosen(vote.form.choices.filters, name);
    return {
      label: loosenWords(name, filters),
      onPress: () => vote.start({ filters }),
    };
  }

  return (
    <SetbackScreen
      dish={failure.cause === 'noMatch' ? 'plate' : 'search'}
      title={refusals.noPlacesMatch}
      cause={causeWords(failure)}
      remedies={[
        failure.loosen
          ? offerToLoosen(failure.loosen)
          : { label: 'Retry', onPress: () => vote.start() },
      ]}
      onBack={vote.backToForm}
    />
  );
}
