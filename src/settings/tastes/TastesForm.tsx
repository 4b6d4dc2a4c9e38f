import { FormProvider } from 'react-hook-form';
import type { Tastes } from '../../../domain';
import {
  Button,
  Dialog,
  Notice,
  Screen,
  SectionHeader,
} from '../../components';
import { CuisinesField } from './CuisinesField';
import { NeedsFields } from './NeedsFields';
import { PriceField } from './PriceField';
import { useTastesForm } from './useTastesForm';

export function TastesForm({ saved }: { saved: Tastes }) {
  const { form, save, problem, isAskingToLeave, stay, leave } =
    useTastesForm(saved);

  return (
    <Screen
      footer={
        <>
          {problem && <Notice tone="error" message={problem.message} />}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <FormProvider {...form}>
        <SectionHeader title="Off the menu" />
        <NeedsFields />
        <SectionHeader title="Favourite cuisines" />
        <CuisinesField />
        <SectionHeader title="Usual spend" />
        <PriceField />
      </FormProvider>
      <Dialog
        visible={isAskingToLeave}
        title="Leave without saving?"
        message="Your changes won’t count until you save them."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        destructive
        onConfirm={leave}
        onClose={stay}
      />
    </Screen>
  );
}
