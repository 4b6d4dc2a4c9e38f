import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, textSchema } from '../core';
import { MEMBER_LIMIT } from '../groups/limits';
import { currencySchema } from './currencies';
import { MoneyError, schemaReading } from './MoneyError';
import { amountSchema, typedAmountSchema } from './parseAmount';
import { plainCharacters } from './plainCharacters';
import { splitByItems, splitEqually } from './shares';

export const BILL_ITEM_LIMIT = 100;
const NAME_LIMIT = 40;
const TIP_ADVICE = 'The tip is a percentage from 0 to 100, like 12.5';

const tipSchema = z.number().min(0, TIP_ADVICE).max(100, TIP_ADVICE);

function parseTip(text: string) {
  const figure = plainCharacters(text)
    .replace(/^% ?| ?%$/, '')
    .replace(',', '.');
  if (!/^(\d+\.?|\d*\.\d\d?)?$/.test(figure)) {
    throw new MoneyError(TIP_ADVICE);
  }
  return Number(figure);
}

const peopleSchema = (whenNobody: string) =>
  z.array(idSchema).min(1, whenNobody).max(MEMBER_LIMIT);

function termsWith<Figure>(
  amount: z.ZodType<number, Figure>,
  tipPct: z.ZodType<number, Figure>,
) {
  const bill = z.object({
    title: textSchema(NAME_LIMIT).default(''),
    total: amount,
    tipPct,
    currency: currencySchema,
  });
  const item = z.object({
    name: textSchema(NAME_LIMIT),
    amount,
    userIds: peopleSchema('Choose who had this'),
  });
  return z.discriminatedUnion('mode', [
    bill.extend({
      mode: z.literal('equal'),
      userIds: peopleSchema('Choose who shares the bill'),
    }),
    bill.extend({
      mode: z.literal('itemised'),
      items: z
        .array(item)
        .min(1, 'Add at least one item')
        .max(BILL_ITEM_LIMIT, `A split holds up to ${BILL_ITEM_LIMIT} items`),
    }),
  ]);
}

/** What a split is made from. */
export const splitTermsSchema = termsWith(amountSchema, tipSchema);

/** The same terms as a form holds them, with each figure still the text that was typed. */
export const typedTermsSchema = memoize((currency: string) =>
  termsWith(
    typedAmountSchema(currency),
    schemaReading(parseTip).pipe(tipSchema),
  ),
);

export type SplitTerms = z.output<typeof splitTermsSchema>;

/** Both the editor's preview and the saved split come from here. */
export const portionsFor = (terms: SplitTerms, creatorId: string) =>
  terms.mode === 'equal'
    ? splitEqually({ ...terms, creatorId })
    : splitByItems({ ...terms, creatorId });

export const itemsIn = (terms: SplitTerms) =>
  terms.mode === 'equal' ? [] : terms.items;
