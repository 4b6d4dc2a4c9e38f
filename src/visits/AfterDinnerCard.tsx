import { isQuestionDue } from '../../domain';
import { questionsFeed } from '../api/visits';
import { useFeed, useIsLive, useIsOnline, useNow, useUserId } from '../store';
import { WaitingQuestion } from './question/WaitingQuestion';

/** Home's card for the latest dinner still to be asked about, if there is one. */
export function AfterDinnerCard() {
  const now = useNow();
  const isOnline = useIsOnline();
  const questions = questionsFeed(useUserId());
  const { data } = useFeed(questions);
  const isLive = useIsLive(questions);
  const visit = data?.find(waiting => isQuestionDue(waiting, now));
  return visit ? (
    <WaitingQuestion visit={visit} canRise={isLive && isOnline} />
  ) : null;
}
