import { z } from 'zod';
import { currencySchema } from '../bills/currencies';
import { formatAmount } from '../bills/formatAmount';
import { typedAmountSchema } from '../bills/parseAmount';
import { costLimitIn } from './costLimit';
import { busyLevels, noiseLevels, type VisitAnswers } from './records';

const noCost = { costPerPerson: null, currency: null };

export const noAnswers: VisitAnswers = { busy: null, noise: null, ...noCost };

export const hasAnswers = ({ busy, noise, costPerPerson }: VisitAnswers) =>
  [busy, noise, costPerPerson].some(answer => answer !== null);

/** A visit's answers alone. The rules know no currency's limit, so a cost beyond it is dropped here. */
export const answersOf = ({
  busy,
  noise,
  costPerPerson,
  currency,
}: VisitAnswers): VisitAnswers => ({
  busy,
  noise,
  ...(costPerPerson && currency && costPerPerson <= costLimitIn(currency)
    ? { costPerPerson, currency }
    : noCost),
});

function typedCostSchema(currency: string) {
  const limit = costLimitIn(currency);
  return typedAmountSchema(currency).refine(
    cost => cost <= limit,
    `That’s too much for one person. Keep it to ${formatAmount(limit, currency, { short: true })}`,
  );
}

/** The after-dinner form: what was tapped and typed in, answers out. */
export const answerFormSchema = z
  .object({
    busy: z.enum(busyLevels).nullable(),
    noise: z.literal(noiseLevels).nullable(),
    cost: z.string().trim(),
    currency: currencySchema,
  })
  .transform(({ cost, currency, ...levels }, context): VisitAnswers => {
    if (cost === '') {
      return { ...levels, ...noCost };
    }
    const { data, error } = typedCostSchema(currency).safeParse(cost);
    if (error) {
      context.addIssue({
        code: 'custom',
        path: ['cost'],
        message: error.issues[0]?.message,
      });
      return z.NEVER;
    }
    return { ...levels, costPerPerson: data, currency };
  });

export type AnswerForm = z.input<typeof answerFormSchema>;
