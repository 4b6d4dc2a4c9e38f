import { FormProvider, useController } from 'react-hook-form';
import { Dialog, Header, Screen, Segmented } from '../../components';
import { PaymentNamesSheet } from '../names/PaymentNamesSheet';
import { useBillTitle } from '../useBillTitle';
import { AlreadySplit } from './AlreadySplit';
import { ItemsCard } from './ItemsCard';
import { PreviewProvider } from './preview';
import { SendBar } from './SendBar';
import { SharersCard } from './SharersCard';
import { TotalCard } from './TotalCard';
import { useSplitEditor, type SplitStart } from './useSplitEditor';

const modes = [
  { value: 'equal', label: 'Equally' },
  { value: 'itemised', label: 'By item' },
] as const;

export function SplitEditor(start: SplitStart) {
  const { group, dinner } = start;
  const { form, guard, isSending, problem, submit, namesSheet } =
    useSplitEditor(start);
  const mode = useController({ control: form.control, name: 'mode' }).field;
  const placeName = useBillTitle(dinner);

  return (
    <FormProvider {...form}>
      <PreviewProvider>
        <Screen
          header={
            <Header
              title="Split the bill"
              subtitle={placeName ?? group.name}
              leave="close"
            />
          }
          footer={
            <SendBar isSending={isSending} problem={problem} onSend={submit} />
          }
        >
          {dinner && !isSending && (
            <AlreadySplit group={group} dinnerId={dinner.id} />
          )}
          <TotalCard asksForTitle={!dinner?.placeId} />
          <Segmented
            label="How to split"
            options={modes}
            value={mode.value}
            onChange={mode.onChange}
          />
          {mode.value === 'itemised' && <ItemsCard group={group} />}
          <SharersCard group={group} />
        </Screen>
      </PreviewProvider>
      <PaymentNamesSheet {...namesSheet} saveLabel="Save and send" />
      <Dialog {...guard.dialog} />
    </FormProvider>
  );
}
