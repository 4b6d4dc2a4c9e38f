import type { Control } from 'react-hook-form';
import { FormField } from '../../components';

type Props = { control: Control<{ email: string }>; onSubmit: () => void };

export function EmailField({ control, onSubmit }: Props) {
  return (
    <FormField
      control={control}
      name="email"
      label="Email address"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      enterKeyHint="send"
      onSubmitEditing={onSubmit}
    />
  );
}
