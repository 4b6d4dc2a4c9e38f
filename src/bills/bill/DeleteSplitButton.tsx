import { useState } from 'react';
import { mayDeleteSplit } from '../../../domain';
import { Dialog, IconButton, toast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAction, useUserId } from '../../store';
import type { Bill } from './useBill';

export function DeleteSplitButton({ bill: { group, split } }: { bill: Bill }) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const [isAsking, setAsking] = useState(false);
  const { run, problem, clearProblem } = useAction('deleteSplit');

  async function deleteSplit() {
    if (!(await run({ groupId: group.id, splitId: split.id })).problem) {
      toast('Split deleted');
      navigation.goBack();
    }
  }

  return (
    mayDeleteSplit(split, group, userId) && (
      <>
        <IconButton
          icon="trash-outline"
          label="Delete split"
          tone="white"
          onPress={() => setAsking(true)}
        />
        <Dialog
          visible={isAsking}
          destructive
          icon="trash-outline"
          title="Delete this split?"
          message="Its shares and paid marks go for everyone. Money already sent isn’t returned."
          confirmLabel="Delete for everyone"
          error={problem?.message}
          onConfirm={deleteSplit}
          onClose={() => setAsking(false)}
          onHidden={clearProblem}
        />
      </>
    )
  );
}
