import { zodResolver } from '@hookform/resolvers/zod';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { Face } from '../../../domain';
import { CuisinesField } from '../../settings/tastes/CuisinesField';
import { NeedsFields } from '../../settings/tastes/NeedsFields';
import { PriceField } from '../../settings/tastes/PriceField';
import { Question } from '../components/Question';
import {
  introductionSchema,
  steps,
  type Introduction,
  type StepName,
  type StepRoutes,
} from './introduction';
import { NameQuestion } from './NameQuestion';
import StepScreen from './StepScreen';

const Stack = createNativeStackNavigator<StepRoutes>();

/** One form across four screens, so that going back by any means loses nothing. */
export function Onboarding({ face }: { face: Face }) {
  const form = useForm<Introduction>({
    resolver: zodResolver(introductionSchema),
    mode: 'onChange',
    defaultValues: {
      displayName: face.displayName,
      cuisines: [],
      diets: [],
      allergens: [],
      defaultPrice: 2,
    },
  });

  const questions: Record<StepName, ReactNode> = {
    Name: <NameQuestion photoUrl={face.photoUrl} />,
    Cuisines: (
      <>
        <Question title="What do you love?">
          Pick as many cuisines as you like. They get a boost on every ballot.
        </Question>
        <CuisinesField />
      </>
    ),
    Needs: (
      <>
        <Question title="Anything off the menu?">
          Allergies and diets. Groups see how many, never who.
        </Question>
        <NeedsFields />
      </>
    ),
    Price: (
      <>
        <Question title="Your usual spend?">
          Change any of this in Profile.
        </Question>
        <PriceField />
      </>
    ),
  };

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {steps.map(step => (
          <Stack.Screen key={step} name={step}>
            {() => <StepScreen step={step}>{questions[step]}</StepScreen>}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </FormProvider>
  );
}
