import { sumBy } from 'es-toolkit';
import { useFormState } from 'react-hook-form';
import type { Problem } from '../../api/problems';
import { Button, FieldError, ProblemNotice } from '../../components';
import { itemTitle } from '../billWords';
import { ReceiptLine } from '../ReceiptLine';
import { usePreview } from './preview';
import { useSplitForm } from './splitForm';

type Props = { isSending: boolean; problem?: Problem; onSend: () => void };

const headcountWords = (count: number) =>
  count === 1 ? '1 person' : `${count} people`;

export function SendBar({ isSending, problem, onSend }: Props) {
  const preview = usePreview();
  return (
    <>
      <ProblemNotice problem={problem} />
      <NotSent />
      {preview && (
        <ReceiptLine
          isSum
          label={`${preview.terms.tipPct > 0 ? 'With tip' : 'Total'} · ${headcountWords(preview.portions.length)}`}
          amount={sumBy(preview.portions, portion => portion.amount)}
          currency={preview.terms.currency}
        />
      )}
      <Button
        label="Send to the group"
        icon="paper-plane"
        busy={isSending}
        onPress={onSend}
      />
    </>
  );
}

/** Names the item at fault, which on a long bill may be far out of sight. */
function NotSent() {
  const { control, getValues } = useSplitForm();
  const { errors, isSubmitted } = useFormState({ control });
  if (!isSubmitted || Object.keys(errors).length === 0) {
    return null;
  }
  const [faulty = 'what’s marked above'] = getValues('items').flatMap(
    ({ name }, index) =>
      errors.items?.[index] ? [`“${itemTitle(name, index)}”`] : [],
  );
  return <FieldError message={`Not sent yet. Check ${faulty}.`} />;
}
