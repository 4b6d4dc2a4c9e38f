import { useController, type Control } from 'react-hook-form';
import type { AnswerForm, VisitAnswers } from '../../../domain';
import {
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '../../components';
import { makeStyles, radii, spacing } from '../../theme';

type Props<Name extends 'busy' | 'noise'> = {
  control: Control<AnswerForm, unknown, VisitAnswers>;
  name: Name;
  question: string;
  levels: { value: AnswerForm[Name]; label: string; icon: IconName }[];
};

/** Three tiles, of which one or none is chosen: a second tap takes the choice back. */
export function LevelField<Name extends 'busy' | 'noise'>({
  control,
  name,
  question,
  levels,
}: Props<Name>) {
  const styles = useStyles();
  const { field } = useController({ control, name });
  return (
    <Stack gap="sm">
      <Text variant="label">{question}</Text>
      <Row role="radiogroup" aria-label={question} align="stretch">
        {levels.map(({ value, label, icon }) => {
          const isChosen = value === field.value;
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={isChosen}
              onPress={() => field.onChange(isChosen ? null : value)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Icon name={icon} tone={isChosen ? 'onAction' : 'muted'} />
              <Text
                variant="label"
                align="center"
                tone={isChosen ? 'onAction' : 'ink'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
}));
