import { useController } from 'react-hook-form';
import type { Tastes } from '../../../domain';

type ListName = Exclude<keyof Tastes, 'defaultPrice'>;

/** Binds one list in the surrounding form to its options. It keeps their order, so that undoing a tap leaves no change. */
export function useChoices<Option extends string>(
  name: ListName,
  options: readonly Option[],
) {
  const { field } = useController<Record<ListName, string[]>, ListName>({
    name,
  });
  const isChosen = (option: Option) => field.value.includes(option);

  return options.map(option => ({
    option,
    selected: isChosen(option),
    onPress: () =>
      field.onChange(
        options.filter(other => isChosen(other) !== (other === option)),
      ),
  }));
}
