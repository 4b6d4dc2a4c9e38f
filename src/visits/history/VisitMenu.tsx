import { hasAnswers, type Visit } from '../../../domain';
import { MenuSheet, toast, type MenuAction } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { answerWords } from '../answerWords';
import { useVisitRemoval } from '../useVisitRemoval';
import { VisitRow } from '../VisitRow';

type Props = { visit: Visit | undefined; onClose(): void };

export function VisitMenu({ visit: chosen, onClose }: Props) {
  const navigation = useAppNavigation();
  const remove = useVisitRemoval();

  const actionsFor = (visit: Visit): MenuAction[] => [
    {
      icon: 'chatbubble-ellipses-outline',
      label: hasAnswers(visit) ? 'Edit my answers' : 'Say how it was',
      onPress: () => navigation.navigate('AfterDinner', { visitId: visit.id }),
    },
    {
      icon: 'star-outline',
      label: 'Review this place',
      onPress: () =>
        navigation.navigate('ReviewEditor', { placeId: visit.placeId }),
    },
    {
      icon: 'trash-outline',
      label: 'Remove from history',
      hint: visit.groupId
        ? 'You and your answers leave the group’s Memory of it too.'
        : undefined,
      destructive: true,
      async onPress() {
        const problem = await remove(visit);
        if (problem) {
          toast(problem.message, { tone: 'error' });
        }
      },
    },
  ];

  return (
    <MenuSheet
      visible={chosen !== undefined}
      title="Your visit"
      actions={chosen ? actionsFor(chosen) : []}
      onClose={onClose}
    >
      {chosen && <VisitRow visit={chosen} note={answerWords(chosen)} />}
    </MenuSheet>
  );
}
