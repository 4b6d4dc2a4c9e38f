import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, Segmented, Stack, Text } from '../../components';
import { useSplitForm } from './splitForm';

const OTHER = '';
const choices = [
  { value: '0', label: 'None', spokenLabel: 'No tip' },
  ...['10', '15', '20'].map(value => ({ value, label: `${value}%` })),
  { value: OTHER, label: 'Other', spokenLabel: 'Other tip' },
];

export function TipField() {
  const { control, setValue } = useSplitForm();
  const tipPct = useWatch({ control, name: 'tipPct' });
  const [isTyped, setTyped] = useState(false);

  function choose(choice: string) {
    if (choice !== OTHER || !isTyped) {
      setValue('tipPct', choice, { shouldDirty: true, shouldValidate: true });
    }
    setTyped(choice === OTHER);
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="label" aria-hidden>
          Tip
        </Text>
        <Segmented
          label="Tip"
          options={choices}
          value={isTyped ? OTHER : tipPct}
          onChange={choose}
        />
      </Stack>
      {isTyped && (
        <FormField
          control={control}
          name="tipPct"
          label="Tip in percent"
          inputMode="decimal"
          placeholder="12.5"
          autoFocus
        />
      )}
    </>
  );
}
