import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  answerFormSchema,
  hasAnswers,
  noAnswers,
  plainAmount,
  type AnswerForm,
  type Visit,
  type VisitAnswers,
} from '../../../domain';
import type { Problem } from '../../api/problems';
import { answerVisit } from '../../api/visits';
import { toast } from '../../components';
import { localCurrency } from '../../money';
import { useAppDispatch, useAppSelector, useRequest } from '../../store';
import { useVisitRemoval } from '../useVisitRemoval';
import { answersEdited, answersSent } from './unsentAnswers';

const formFor = ({
  busy,
  noise,
  costPerPerson,
  currency,
}: VisitAnswers): AnswerForm => ({
  busy,
  noise,
  cost: costPerPerson && currency ? plainAmount(costPerPerson, currency) : '',
  currency: currency ?? localCurrency,
});

export type AnswerFormProps = {
  visit: Visit;
  /** After a first answer. An edit, a skip or "I didn't go" closes instead. */
  onAnswered(): void;
  onClose(): void;
};

export function useAnswerForm({ visit, onAnswered, onClose }: AnswerFormProps) {
  const visitId = visit.id;
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(state => state.unsentAnswers[visitId]);
  const answering = useRequest(answerVisit);
  const remove = useVisitRemoval();
  // The visit shows a write before the server has taken it.
  const [isEdit] = useState(hasAnswers(visit));
  const [problem, setProblem] = useState<Problem>();
  const { control, formState, handleSubmit, setValue, subscribe } = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: unsent ?? formFor(visit),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values: form }) =>
          name && dispatch(answersEdited({ visitId, form })),
      }),
    [dispatch, subscribe, visitId],
  );

  function succeeded(failure: Problem | undefined) {
    setProblem(failure);
    if (!failure) {
      dispatch(answersSent(visitId));
    }
    return !failure;
  }

  async function send(answers: VisitAnswers) {
    if (!succeeded((await answering.run(visit, answers)).problem)) {
      return;
    }
    if (isEdit) {
      toast('Answers saved');
    }
    if (isEdit || !hasAnswers(answers)) {
      onClose();
    } else {
      onAnswered();
    }
  }

  return {
    control,
    currency: useWatch({ control, name: 'currency' }),
    isEdit,
    isSending: formState.isSubmitting,
    problem,
    fillCost(amount: number, currency: string) {
      setValue('currency', currency);
      setValue('cost', plainAmount(amount, currency), { shouldValidate: true });
    },
    send: handleSubmit(send),
    skip: () => send(noAnswers),
    async deny() {
      if (succeeded(await remove(visit))) {
        onClose();
      }
    },
  };
}
