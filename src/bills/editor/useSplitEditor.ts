import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Dinner, Group } from '../../../domain';
import { localCurrency } from '../../money';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { usePaidFeature } from '../../premium/usePaidFeature';
import { useAction } from '../../store';
import { usePaymentNames } from '../names/usePaymentNames';
import { blankItem, resolver } from './splitForm';

export type SplitStart = {
  group: Group;
  dinner?: Dinner | null;
  sharerIds: string[];
};

export function useSplitEditor({ group, dinner, sharerIds }: SplitStart) {
  const navigation = useAppNavigation();
  const { unlockThen } = usePaidFeature('splits', group);
  const isFirstSplit = usePaymentNames().data === null;
  const creating = useAction('createSplit');
  const [splitId, setSplitId] = useState(nanoid);
  const [isAskingNames, setAskingNames] = useState(false);
  const form = useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: {
      title: '',
      total: '',
      tipPct: '0',
      currency: localCurrency,
      mode: 'equal',
      userIds: sharerIds,
      items: [blankItem()],
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const send = form.handleSubmit(async terms => {
    const key = { groupId: group.id, splitId };
    const { problem } = await creating.run({
      ...key,
      dinnerId: dinner?.id,
      terms,
    });
    if (!problem) {
      guard.leave(() => navigation.replace('Bill', key));
    } else if (problem.reason === 'splitAlreadySent') {
      setSplitId(nanoid());
    }
  });
  const askForNames = form.handleSubmit(() => setAskingNames(true));

  return {
    form,
    guard,
    isSending: creating.isBusy,
    problem: creating.problem,
    // Premium may have ended while the form was open.
    submit: () => {
      unlockThen(isFirstSplit ? askForNames : send);
    },
    namesSheet: {
      visible: isAskingNames,
      onClose: () => setAskingNames(false),
      onSaved: send,
    },
  };
}
