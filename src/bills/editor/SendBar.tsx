import { sumBy } from 'es-toolkit';
import { useFormState } from 'react-hook-form';
import type { Problem } from '../../api/problems';
import { Button, FieldError, ProblemNotice } from '../../components';
import { ReceiptLine } from '../ReceiptLine';
import { usePreview } from './splitForm';

type Props = { isSending: boolean; problem?: Problem; onSend: () => void };

export function SendBar({ isSending, problem, onSend }: Props) {
  const preview = usePreview();
  const { errors, isSubmitted } = useFormState();
  return (
    <>
      <ProblemNotice problem={problem} />
      {isSubmitted && Object.keys(errors).length > 0 && (
        <FieldError message="Not sent yet. Check what’s marked above." />
      )}
      {preview && (
        <ReceiptLine
          isSum
          label={preview.terms.tipPct > 0 ? 'Total with tip' : 'Total'}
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
