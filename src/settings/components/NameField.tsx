import { useFormContext } from 'react-hook-form';
import type { Face } from '../../../domain';
import { FormField } from '../../components';

/** The `displayName` of the surrounding form. */
export function NameField({ onSubmit }: { onSubmit: () => void }) {
  const { control } = useFormContext<Pick<Face, 'displayName'>>();
  return (
    <FormField
      control={control}
      name="displayName"
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
