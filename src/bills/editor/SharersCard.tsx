import { union, xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { formatAmount, personIn, type Group } from '../../../domain';
import { Card, FieldError, SectionHeader } from '../../components';
import { ShareRow } from '../ShareRow';
import { usePreview } from './preview';
import { useSplitForm } from './splitForm';

/** Who is in the split, each beside their share as it stands. */
export function SharersCard({ group }: { group: Group }) {
  const { control, getValues, setValue } = useSplitForm();
  const { field, fieldState } = useController({ control, name: 'userIds' });
  const preview = usePreview();
  // Someone who leaves the group meanwhile stays listed, so that they can be unticked.
  const everyone = union(group.memberIds, field.value);
  const isEveryoneIn = field.value.length === everyone.length;

  function choose(chosen: string[]) {
    const isIn = (id: string) => chosen.includes(id);
    field.onChange(everyone.filter(isIn));
    getValues('items').forEach(({ userIds }, index) => {
      if (!userIds.every(isIn)) {
        setValue(`items.${index}.userIds`, userIds.filter(isIn), {
          shouldValidate: true,
        });
      }
    });
  }

  function figureFor(id: string) {
    const amount =
      preview?.portions.find(portion => portion.userId === id)?.amount ?? 0;
    return preview && field.value.includes(id)
      ? formatAmount(amount, preview.terms.currency)
      : undefined;
  }

  return (
    <>
      <SectionHeader
        title="Who’s in?"
        action={
          isEveryoneIn
            ? { label: 'Untick all', onPress: () => choose([]) }
            : { label: 'Tick all', onPress: () => choose(group.memberIds) }
        }
      />
      <Card gap="xs">
        <FieldError message={fieldState.error?.message} />
        {everyone.map(id => (
          <ShareRow
            key={id}
            person={personIn(group, id)}
            figure={figureFor(id)}
            tone="action"
            isTicked={field.value.includes(id)}
            onToggle={() => choose(xor(field.value, [id]))}
          />
        ))}
      </Card>
    </>
  );
}
