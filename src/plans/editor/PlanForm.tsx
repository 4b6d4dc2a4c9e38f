import type { ReactNode } from 'react';
import { MAX_PLAN_TITLE, type Plan } from '../../../domain';
import {
  Button,
  Card,
  Dialog,
  FormField,
  Header,
  ProblemNotice,
  Screen,
  Text,
} from '../../components';
import type { PlanRoutes } from '../routes';
import { PlaceField } from './PlaceField';
import { usePlanForm } from './usePlanForm';
import { WhenFields } from './WhenFields';

type Props = {
  params: PlanRoutes['PlanEditor'];
  /** Left out for a new plan. */
  plan?: Plan;
  /** Shown in place of Save. */
  obstacle?: ReactNode;
};

export function PlanForm({ params, plan, obstacle }: Props) {
  const { control, timeZone, placeId, leaveDialog, problem, save } =
    usePlanForm(params, plan);

  return (
    <Screen
      header={<Header title={plan ? 'Edit plan' : 'New plan'} leave="close" />}
      footer={
        obstacle || (
          <>
            <ProblemNotice problem={problem} />
            <Button label="Save the plan" onPress={save} />
          </>
        )
      }
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="Thursday dinner"
          counter={MAX_PLAN_TITLE}
          selectTextOnFocus
          autoCapitalize="sentences"
          returnKeyType="done"
        />
      </Card>
      <WhenFields control={control} timeZone={timeZone} plan={plan} />
      <PlaceField placeId={placeId} />
      {plan && (
        <Text variant="caption" tone="muted" align="center">
          {plan.repeat !== 'none' && 'Changes apply to every coming date. '}A
          new time keeps everyone’s answers. A new day asks again, and ends any
          vote for the old one.
        </Text>
      )}
      <Dialog
        {...leaveDialog}
        message="Your changes to this plan will be lost."
      />
    </Screen>
  );
}
