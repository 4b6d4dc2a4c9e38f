import { FormProvider } from 'react-hook-form';
import {
  Button,
  Dialog,
  Header,
  ProblemNotice,
  Screen,
} from '../../components';
import type { ScreenProps } from '../../types/navigation';
import { ClosingCard } from '../editor/ClosingCard';
import { OptionsCard } from '../editor/OptionsCard';
import { QuestionCard } from '../editor/QuestionCard';
import { usePollEditor } from '../editor/usePollEditor';

export default function PollEditorScreen({ route }: ScreenProps<'PollEditor'>) {
  const { form, groupName, post, problem, leaveDialog } = usePollEditor(
    route.params.groupId,
  );

  return (
    <Screen
      header={<Header title="New poll" subtitle={groupName} leave="close" />}
      footer={
        <>
          <ProblemNotice problem={problem} />
          <Button label="Post the poll" onPress={post} />
        </>
      }
    >
      <FormProvider {...form}>
        <QuestionCard />
        <OptionsCard />
        <ClosingCard />
      </FormProvider>
      <Dialog {...leaveDialog} message="Your poll hasn’t been posted yet." />
    </Screen>
  );
}
