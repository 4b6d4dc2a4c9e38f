import { zodResolver } from '@hookform/resolvers/zod';
import { useFormContext, useWatch, type Resolver } from 'react-hook-form';
import { z } from 'zod';
import {
  portionsFor,
  typedTermsSchema,
  type SplitTerms,
} from '../../../domain';
import { useUserId } from '../../store';

/** It holds both ways of splitting, so switching between them loses nothing. */
export interface SplitForm {
  title: string;
  total: string;
  tipPct: string;
  currency: string;
  mode: SplitTerms['mode'];
  userIds: string[];
  items: { name: string; amount: string; userIds: string[] }[];
}

const schemaFor = ({ currency }: SplitForm) =>
  z.preprocess((typed: SplitForm) => typed, typedTermsSchema(currency));

export const resolver: Resolver<SplitForm, unknown, SplitTerms> = (
  typed,
  ...rest
) => zodResolver(schemaFor(typed))(typed, ...rest);

export const useSplitForm = () =>
  useFormContext<SplitForm, unknown, SplitTerms>();

/** The split as it would be saved, or nothing while the form cannot be read. */
export function usePreview() {
  const userId = useUserId();
  const typed = useWatch() as SplitForm;
  const begun = typed.items.filter(
    item => item.amount !== '' && item.userIds.length > 0,
  );
  const terms = schemaFor(typed).safeParse({
    ...typed,
    title: '',
    items: begun,
  }).data;
  return terms && { terms, portions: portionsFor(terms, userId) };
}
