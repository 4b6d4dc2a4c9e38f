import { ScrollView, StyleSheet } from 'react-native';
import type { Person } from '../../../domain';
import { Avatar, Icon, ListRow, Touchable } from '../../components';
import { spacing, touchSize } from '../../theme';

type Props = {
  people: Person[];
  pickedId: string | undefined;
  onPick(id: string): void;
};

export function SuccessorPicker({ people, pickedId, onPick }: Props) {
  return (
    <ScrollView
      role="radiogroup"
      aria-label="New owner"
      nestedScrollEnabled
      style={styles.list}
      contentContainerStyle={styles.rows}
    >
      {people.map(person => {
        const isPicked = person.id === pickedId;
        return (
          <Touchable
            key={person.id}
            role="radio"
            label={person.name}
            aria-checked={isPicked}
            onPress={() => onPick(person.id)}
          >
            <ListRow
              title={person.name}
              leading={<Avatar {...person} size={32} />}
              trailing={
                <Icon
                  name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={isPicked ? 'action' : 'outline'}
                  size={24}
                />
              }
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

// Half a row shows that there are more, and the buttons stay in sight.
const styles = StyleSheet.create({
  list: { maxHeight: 3.5 * (touchSize + spacing.sm) },
  rows: { gap: spacing.sm },
});
