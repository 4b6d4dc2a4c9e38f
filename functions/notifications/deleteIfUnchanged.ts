import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';

/** Leaves alone a record that was written again, or deleted, since it was read. */
export const deleteIfUnchanged = ({
  ref,
  updateTime,
}: DocumentSnapshot<unknown>) =>
  ref.delete({ lastUpdateTime: updateTime }).catch(error => {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
  });
