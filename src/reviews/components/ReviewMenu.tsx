import { useState } from 'react';
import type { Review } from '../../../domain';
import { deleteReview } from '../../api/reviews';
import {
  MenuSheet,
  RequestDialog,
  toast,
  type MenuAction,
} from '../../components';
import { useSafetyMenu } from '../../safety';
import { useRequest, useUserId } from '../../store';

type Props = {
  placeId: string;
  review: Review | undefined;
  onEdit(): void;
  onClose(): void;
};

/** Edit and Delete for my own review; Report and Block for anyone else's. */
export function ReviewMenu({ placeId, review, onEdit, onClose }: Props) {
  const userId = useUserId();
  const safety = useSafetyMenu();
  const deletion = useRequest(deleteReview);
  const [isAsking, setAsking] = useState(false);

  function actionsFor({ userId: authorId, authorName }: Review): MenuAction[] {
    return authorId === userId
      ? [
          { label: 'Edit review', icon: 'create-outline', onPress: onEdit },
          {
            label: 'Delete review',
            icon: 'trash-outline',
            destructive: true,
            onPress: () => setAsking(true),
          },
        ]
      : safety.actionsFor(
          { kind: 'review', placeId, authorId },
          { id: authorId, name: authorName },
        );
  }

  return (
    <>
      <MenuSheet
        visible={review !== undefined}
        title={review ? `${review.authorName}’s review` : ''}
        actions={review ? actionsFor(review) : []}
        onClose={onClose}
      />
      <RequestDialog
        visible={isAsking}
        destructive
        icon="trash-outline"
        title="Delete your review?"
        message="Its stars and words go for good. You can always write another."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        request={() => deletion.run({ userId, placeId })}
        onDone={() => toast('Review deleted')}
        onClose={() => setAsking(false)}
      />
      {safety.dialogs}
    </>
  );
}
