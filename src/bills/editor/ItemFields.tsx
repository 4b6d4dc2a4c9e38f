import { xor } from 'es-toolkit';
import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { personIn, type Group } from '../../../domain';
import {
  Chip,
  ChipGroup,
  FieldError,
  FormField,
  Row,
  SectionHeader,
  Stack,
} from '../../components';
import { AmountField } from '../../money';
import { useSplitForm } from './splitForm';

type Props = { group: Group; index: number; onRemove(index: number): void };

export const ItemFields = memo(function Fields({
  group,
  index,
  onRemove,
}: Props) {
  const { control } = useSplitForm();
  const [currency, sharers] = useWatch({
    control,
    name: ['currency', 'userIds'],
  });
  const { field, fieldState } = useController({
    control,
    name: `items.${index}.userIds`,
  });
  const isForAll = sharers.length > 0 && field.value.length === sharers.length;
  const choose = (chosen: string[]) =>
    field.onChange(sharers.filter(id => chosen.includes(id)));

  return (
    <Stack gap="sm">
      <Row align="start" gap="md">
        <FormField
          grow
          control={control}
          name={`items.${index}.name`}
          label={`Item ${index + 1}`}
          placeholder="Pizza"
        />
        <AmountField
          grow
          control={control}
          name={`items.${index}.amount`}
          label="Price"
          currency={currency}
        />
      </Row>
      <Stack gap="none" role="group" aria-label="Who had it?">
        <SectionHeader
          small
          title="Who had it?"
          action={{ label: 'Remove item', onPress: () => onRemove(index) }}
        />
        <ChipGroup>
          <Chip
            label="Everyone"
            selected={isForAll}
            onPress={() => choose(isForAll ? [] : sharers)}
          />
          {sharers.map(id => (
            <Chip
              key={id}
              label={personIn(group, id).name}
              selected={field.value.includes(id)}
              onPress={() => choose(xor(field.value, [id]))}
            />
          ))}
        </ChipGroup>
        <FieldError message={fieldState.error?.message} />
      </Stack>
    </Stack>
  );
});
