import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { GROUP_NAME_LIMIT, groupNameSchema } from '../../../domain';
import { isPassing, type Problem } from '../../api/problems';
import {
  Button,
  Chip,
  ChipGroup,
  FormField,
  Notice,
  Sheet,
} from '../../components';

type Props = {
  visible: boolean;
  title: string;
  saveLabel: string;
  name?: string;
  ideas?: string[];
  /** Resolves with what went wrong, if anything did. */
  onSave(name: string): Promise<Problem | undefined>;
  onClose(): void;
};

const resolver = zodResolver(z.object({ name: groupNameSchema }));

/** Asks for a group's name. What was typed stays until it is saved, even if the sheet is closed. */
export function GroupNameSheet({
  saveLabel,
  name = '',
  ideas,
  onSave,
  ...sheet
}: Props) {
  const { control, formState, handleSubmit, reset, setError, setValue } =
    useForm({ resolver, values: { name } });
  const failure = formState.errors.root;

  const save = handleSubmit(async typed => {
    const problem = await onSave(typed.name);
    if (problem) {
      setError('root', {
        type: isPassing(problem) ? 'passing' : 'final',
        message: problem.message,
      });
    } else {
      sheet.onClose();
      reset();
    }
  });

  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={failure?.type === 'passing' ? 'Retry' : saveLabel}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Group name"
        placeholder="Who’s eating?"
        counter={GROUP_NAME_LIMIT}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      {ideas && (
        <ChipGroup scroll>
          {ideas.map(idea => (
            <Chip
              key={idea}
              label={idea}
              onPress={() => setValue('name', idea, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      {failure?.message && <Notice tone="error" message={failure.message} />}
    </Sheet>
  );
}
