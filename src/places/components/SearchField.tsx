import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import {
  FormField,
  IconButton,
  Row,
  type TextFieldProps,
} from '../../components';

type Query = { text: string };

type Props = Pick<
  TextFieldProps,
  'label' | 'hideLabel' | 'placeholder' | 'autoComplete' | 'autoFocus'
> & {
  schema: z.ZodType<Query, Query>;
  onSearch(text: string): void;
  /** Given, a button empties the field once it has searched. */
  onClear?(): void;
};

/** Searches when told to rather than at each letter, since Google bills every search. */
export function SearchField({ schema, onSearch, onClear, ...field }: Props) {
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: '' },
  });
  const search = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    onSearch(text.replace(/\s+/g, ' '));
  });
  return (
    <FormField
      control={control}
      name="text"
      enterKeyHint="search"
      autoCorrect={false}
      onSubmitEditing={() => search()}
      trailing={
        <Row gap="none">
          {onClear && formState.isSubmitted && (
            <IconButton
              icon="close"
              label="Clear the search"
              tone="hint"
              onPress={() => {
                reset();
                onClear();
              }}
            />
          )}
          <IconButton
            icon="search"
            label="Search"
            tone="action"
            onPress={search}
          />
        </Row>
      }
      {...field}
    />
  );
}
