import { useEffect, useState } from 'react';
import { planFeed } from '../../api/plans';
import { Notice } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsLive, useUserId } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { AbsentPlan } from '../components/AbsentPlan';
import { PlanForm } from '../editor/PlanForm';
import type { PlanRoutes } from '../routes';
import { usePlan } from '../usePlan';

type Named = { params: PlanRoutes['PlanEditor']; eventId: string };

export default function PlanEditorScreen({
  route: { params },
}: ScreenProps<'PlanEditor'>) {
  const Editor = params.isEditing ? EditPlan : CreateOrOpenPlan;
  return params.eventId ? (
    <Editor params={params} eventId={params.eventId} />
  ) : (
    <PlanForm params={params} />
  );
}

function EditPlan({ params, eventId }: Named) {
  const key = { groupId: params.groupId, eventId };
  const plan = usePlan(key);
  return plan.data ? (
    <PlanForm params={params} plan={plan.data} />
  ) : (
    <AbsentPlan source={plan} planKey={key} />
  );
}

function CreateOrOpenPlan({ params, eventId }: Named) {
  const { groupId } = params;
  const navigation = useAppNavigation();
  const userId = useUserId();
  const plan = usePlan({ groupId, eventId });
  const isLive = useIsLive(planFeed({ groupId, eventId }));
  // Once the server has said there is none, the form stays: a plan that then turns up takes no typed text away.
  const [isNew, setNew] = useState(false);
  if (!isNew && isLive && plan.data === null) {
    setNew(true);
  }

  const isMadeAlready = !isNew && Boolean(plan.data);
  useEffect(() => {
    if (isMadeAlready) {
      navigation.replace('Plan', { groupId, eventId });
    }
  }, [eventId, groupId, isMadeAlready, navigation]);

  if (!isNew && plan.data !== null) {
    return <AbsentPlan source={plan} planKey={{ groupId, eventId }} />;
  }
  return (
    <PlanForm
      params={params}
      obstacle={
        plan.data &&
        plan.data.authorId !== userId && (
          <Notice
            message="Someone has just made this plan."
            action={{
              label: 'Open it',
              onPress: () => navigation.replace('Plan', { groupId, eventId }),
            }}
          />
        )
      }
    />
  );
}
