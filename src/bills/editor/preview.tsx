import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { useWatch } from 'react-hook-form';
import {
  portionsFor,
  typedTermsSchema,
  type Portion,
  type SplitTerms,
} from '../../../domain';
import { useUserId } from '../../store';
import { useSplitForm, type SplitForm } from './splitForm';

const Preview = createContext<
  { terms: SplitTerms; portions: Portion[] } | undefined
>(undefined);

/** Names change no share, and an item counts once it has a price and a person. */
const figuresIn = (typed: SplitForm): SplitForm => ({
  ...typed,
  title: '',
  items: typed.items
    .filter(item => item.amount !== '' && item.userIds.length > 0)
    .map(item => ({ ...item, name: '' })),
});

/** Works out the shares once for the whole form, after the keystroke that changed them has been drawn. */
export function PreviewProvider({ children }: PropsWithChildren) {
  const userId = useUserId();
  const { control } = useSplitForm();
  const figures = useDeferredValue(useWatch({ control, compute: figuresIn }));
  const preview = useMemo(() => {
    const terms = typedTermsSchema(figures.currency).safeParse(figures).data;
    return terms && { terms, portions: portionsFor(terms, userId) };
  }, [figures, userId]);
  return <Preview value={preview}>{children}</Preview>;
}

/** The split as it would be saved, or nothing while the form cannot be read. */
export const usePreview = () => useContext(Preview);
