import { isQuestionDue } from '../../domain';
import { questionsFeed } from '../api/visits';
import { useFeed, useIsOnline, useNow, useUserId } from '../store';
import { WaitingQuestion } from './question/WaitingQuestion';

/** Home's card for the latest dinner still to be asked about, if there is one. */
export function AfterDinnerCard() {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data, isLive } = useFeed(questionsFeed(useUserId()));
  const visit = data?.find(waiting => isQuestionDue(waiting, now));
  return visit ? (
    <WaitingQuestion visit={visit} canRise={isLive && isOnline} />
  ) : null;
}
