import { zodResolver } from '@hookform/resolvers/zod';
import { useFormContext, type Resolver } from 'react-hook-form';
import { z } from 'zod';
import { typedTermsSchema, type SplitTerms } from '../../../domain';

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

export const blankItem = () => ({ name: '', amount: '', userIds: [] });

const schemaFor = ({ currency }: SplitForm) =>
  z.preprocess((typed: SplitForm) => typed, typedTermsSchema(currency));

export const resolver: Resolver<SplitForm, unknown, SplitTerms> = (
  typed,
  ...rest
) => zodResolver(schemaFor(typed))(typed, ...rest);

export const useSplitForm = () =>
  useFormContext<SplitForm, unknown, SplitTerms>();
