import { canDeleteSplit } from '../../../domain';
import { AskFirst, IconButton, toast } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAction, useUserId } from '../../store';
import type { Bill } from './useBill';

export function DeleteSplitButton({ bill: { group, split } }: { bill: Bill }) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { run } = useAction('deleteSplit');

  function leave() {
    toast('Split deleted');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    canDeleteSplit(split, group, userId) && (
      <AskFirst
        destructive
        icon="trash-outline"
        title="Delete this split?"
        message="Its shares and paid marks go for everyone. Money already sent isn’t returned."
        confirmLabel="Delete for everyone"
        request={() => run({ groupId: group.id, splitId: split.id })}
        onDone={leave}
      >
        {ask => (
          <IconButton
            icon="trash-outline"
            label="Delete split"
            tone="white"
            onPress={ask}
          />
        )}
      </AskFirst>
    )
  );
}
