import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { POLL_OPTIONS, type PollDraft } from '../../../domain';
import {
  Button,
  Card,
  FormField,
  IconButton,
  SectionHeader,
} from '../../components';

export function OptionsCard() {
  const { control, formState, setFocus, setValue } =
    useFormContext<PollDraft>();
  const options = useWatch({ control, name: 'options' });
  const [addedIndex, setAddedIndex] = useState<number>();
  const hasRoom = options.length < POLL_OPTIONS.max;

  const change = (next: string[]) =>
    setValue('options', next, {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });

  function moveTo(index: number) {
    if (index < options.length) {
      setFocus(`options.${index}`);
    } else if (hasRoom) {
      setAddedIndex(index);
      change([...options, '']);
    }
  }

  return (
    <Card gap="sm">
      <SectionHeader
        small
        title="Options"
        aside={`Up to ${POLL_OPTIONS.max}`}
      />
      {options.map((_option, index) => (
        <FormField
          key={index}
          control={control}
          name={`options.${index}`}
          label={`Option ${index + 1}`}
          placeholder={`Option ${index + 1}`}
          hideLabel
          autoFocus={index === addedIndex}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => moveTo(index + 1)}
          trailing={
            options.length > POLL_OPTIONS.min && (
              <IconButton
                icon="remove-circle-outline"
                label={`Remove option ${index + 1}`}
                tone="muted"
                onPress={() => change(options.filter((_, at) => at !== index))}
              />
            )
          }
        />
      ))}
      {hasRoom && (
        <Button
          small
          variant="tinted"
          icon="add"
          label="Add an option"
          onPress={() => moveTo(options.length)}
        />
      )}
    </Card>
  );
}
