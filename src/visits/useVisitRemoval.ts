import { answersOf, type Visit } from '../../domain';
import { answerVisit, removeVisit } from '../api/visits';
import { toast } from '../components';
import { useRequest } from '../store';

/** Removes a visit and offers to undo that. Resolves with what went wrong, if anything did. */
export function useVisitRemoval() {
  const removal = useRequest(removeVisit);
  const restoration = useRequest(answerVisit);

  async function undo(visit: Visit) {
    const { problem } = await restoration.run(visit, answersOf(visit));
    if (problem) {
      toast(problem.message, {
        tone: 'error',
        action: { label: 'Retry', onPress: () => undo(visit) },
      });
    }
  }

  return async (visit: Visit) => {
    const { problem } = await removal.run(visit);
    if (!problem) {
      toast('Removed from your history', {
        action: { label: 'Undo', onPress: () => undo(visit) },
      });
    }
    return problem;
  };
}
