import { FormProvider } from 'react-hook-form';
import type { Tastes } from '../../../domain';
import {
  Button,
  Dialog,
  ProblemNotice,
  Screen,
  SectionHeader,
} from '../../components';
import { CuisinesField } from './CuisinesField';
import { NeedsFields } from './NeedsFields';
import { PriceField } from './PriceField';
import { useTastesForm } from './useTastesForm';

export function TastesForm({ saved }: { saved: Tastes }) {
  const { form, save, problem, leaveDialog } = useTastesForm(saved);

  return (
    <Screen
      footer={
        <>
          <ProblemNotice problem={problem} />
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
        {...leaveDialog}
        message="Your changes won’t count until you save them."
      />
    </Screen>
  );
}
