import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { pollDraftSchema, type PollDraft } from '../../../domain';
import { useGroup } from '../../groups/useGroup';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { usePaidFeature } from '../../premium/usePaidFeature';
import { useAction } from '../../store';

const resolver = zodResolver(pollDraftSchema);

const blankPoll: PollDraft = {
  question: '',
  options: ['', ''],
  minutes: 60,
  followUp: 'none',
};

export function usePollEditor(groupId: string) {
  const navigation = useAppNavigation();
  const form = useForm({ resolver, defaultValues: blankPoll });
  const guard = useLeaveGuard(form.formState.isDirty);
  const posting = useAction('createPoll');
  const { unlockThen } = usePaidFeature('polls', { id: groupId });
  // One id for every try, so that a try whose reply was lost posts no second poll.
  const [pollId, setPollId] = useState(() => nanoid());

  const submit = form.handleSubmit(async draft => {
    const { problem } = await posting.run({ ...draft, groupId, pollId });
    if (!problem) {
      guard.leave(navigation.goBack);
    } else if (problem.reason === 'pollAlreadySent') {
      setPollId(nanoid());
    }
  });

  return {
    form,
    groupName: useGroup(groupId).data?.name,
    // Premium may have ended since the editor opened.
    post: () => unlockThen(submit),
    problem: posting.problem,
    leaveDialog: guard.dialog,
  };
}
