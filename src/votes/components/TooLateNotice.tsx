import { refusals } from '../../../domain';
import { Notice, useAnnouncement } from '../../components';
import type { MyBallot } from '../useMyBallot';

/** What became of a ballot that the close cut off, if one was. */
export function tooLateWords(
  { status, isOnServer }: MyBallot,
  wasVoting: boolean,
) {
  if (status === 'queued' || (status !== 'refused' && !wasVoting)) {
    return undefined;
  }
  return isOnServer
    ? 'Your change didn’t make it in time, so your earlier ballot stands.'
    : 'Your ballot didn’t make it in time, so it wasn’t counted.';
}

export function TooLateNotice({ message }: { message: string }) {
  useAnnouncement(`${refusals.voteClosed}. ${message}`);
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={`${refusals.voteClosed}.`}
      message={message}
    />
  );
}
