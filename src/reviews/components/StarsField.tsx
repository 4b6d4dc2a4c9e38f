import { useController, type Control } from 'react-hook-form';
import type { Verdict } from '../../../domain';
import { FieldError, Stack, Stars, Text } from '../../components';

const STAR_WORDS = [
  'How was it?',
  'Never again',
  'Not for me',
  'Decent',
  'Really good',
  'Loved it',
];

export function StarsField({ control }: { control: Control<Verdict> }) {
  const { field, fieldState } = useController({ control, name: 'stars' });
  return (
    <Stack gap="xs" align="center">
      <Text variant="section" align="center">
        {STAR_WORDS[field.value]}
      </Text>
      <Stars
        label="Your rating"
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
