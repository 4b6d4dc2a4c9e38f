import { zodResolver } from '@hookform/resolvers/zod';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';
import { displayNameSchema } from '../../../domain';
import { CuisinesField } from '../../settings/tastes/CuisinesField';
import { NeedsFields } from '../../settings/tastes/NeedsFields';
import { PriceField } from '../../settings/tastes/PriceField';
import { Question } from '../components/Question';
import { introductionSchema, type Introduction } from './introduction';
import { NameQuestion } from './NameQuestion';
import StepScreen from './StepScreen';

const Stack = createNativeStackNavigator();

/** One form across several screens, so that going back by any means loses nothing. */
export function Onboarding({ displayName }: { displayName: string }) {
  const form = useForm<Introduction>({
    resolver: zodResolver(introductionSchema),
    mode: 'onChange',
    defaultValues: {
      displayName,
      cuisines: [],
      diets: [],
      allergens: [],
      defaultPrice: 2,
    },
  });

  const questions = {
    // Someone who gave their name to Apple or Google is not asked for it again.
    ...(displayNameSchema.safeParse(displayName).error && {
      Name: <NameQuestion />,
    }),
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
          Groups see how many, never who.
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
        {Object.entries(questions).map(([step, question]) => (
          <Stack.Screen key={step} name={step}>
            {() => <StepScreen>{question}</StepScreen>}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </FormProvider>
  );
}
