import { useFormContext, useWatch } from 'react-hook-form';
import { POLL_QUESTION_LIMIT, type PollDraft } from '../../../domain';
import {
  Card,
  Chip,
  ChipGroup,
  FormField,
  type DishName,
} from '../../components';

type Idea = { label: string; dish: DishName } & Omit<PollDraft, 'minutes'>;

const ideas: Idea[] = [
  {
    label: 'Which night?',
    dish: 'calendar',
    question: 'Which night works?',
    options: ['Friday', 'Saturday', 'Sunday'],
    followUp: 'plan',
  },
  {
    label: 'What food?',
    dish: 'ramen',
    question: 'What are we craving?',
    options: ['Pizza', 'Sushi', 'Tacos', 'Thai'],
    followUp: 'placeVote',
  },
  {
    label: 'Who’s in?',
    dish: 'wave',
    question: 'Who’s in?',
    options: ['I’m in', 'Maybe', 'Not this time'],
    followUp: 'none',
  },
];

export function QuestionCard() {
  const { control, getValues, reset, setFocus } = useFormContext<PollDraft>();
  // An idea replaces the form, so it is offered only while there is nothing to lose.
  const isBlank = useWatch({ control, name: ['question', 'options'] })
    .flat()
    .every(text => !text);

  return (
    <Card gap="xs">
      <FormField
        control={control}
        name="question"
        label="Question"
        placeholder="What do you want to ask?"
        counter={POLL_QUESTION_LIMIT}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('options.0')}
      />
      {isBlank && (
        <ChipGroup scroll>
          {ideas.map(({ label, dish, ...idea }) => (
            <Chip
              key={label}
              label={label}
              dish={dish}
              onPress={() => reset({ ...getValues(), ...idea })}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
