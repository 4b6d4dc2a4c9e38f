import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameSchema } from '../../../domain';
import { saveName } from '../../api/accounts';
import { Button, ProblemNotice, Sheet } from '../../components';
import { useRequest, useUserId } from '../../store';
import { NameField } from './NameField';

type Props = { displayName: string; visible: boolean; onClose: () => void };

const schema = z.object({ displayName: displayNameSchema });

export function NameSheet({ displayName, visible, onClose }: Props) {
  const userId = useUserId();
  const saving = useRequest(saveName);
  const form = useForm({
    resolver: zodResolver(schema),
    values: { displayName },
    // A refused save puts the old name back, and must not take the typed one with it.
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });
  const save = form.handleSubmit(async typed => {
    const { problem } = await saving.run(userId, typed.displayName);
    if (!problem) {
      form.reset(typed, { keepDirty: false, keepDirtyValues: false });
      onClose();
    }
  });

  return (
    <Sheet
      title="Change your name"
      visible={visible}
      onClose={onClose}
      onHidden={saving.clearProblem}
      footer={
        <Button label="Save" busy={saving.isBusy} onPress={() => save()} />
      }
    >
      <FormProvider {...form}>
        <NameField onSubmit={save} />
      </FormProvider>
      <ProblemNotice problem={saving.problem} />
    </Sheet>
  );
}
