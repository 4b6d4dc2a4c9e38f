import { useEffect, useState } from 'react';
import { Confetti, useAnnouncement } from '../../components';
import { useMoment } from '../../moments/useMoment';

/** Confetti, the first time that I see a vote's winner. */
export function Celebration({
  voteId,
  closedAt,
}: {
  voteId: string;
  closedAt: number;
}) {
  const { isNew, markSeen } = useMoment(`winner/${voteId}`, closedAt);
  const [isFirstSight] = useState(isNew);
  useEffect(markSeen, [markSeen]);
  useAnnouncement(isFirstSight ? 'We have a winner' : undefined);
  return isFirstSight && <Confetti />;
}
