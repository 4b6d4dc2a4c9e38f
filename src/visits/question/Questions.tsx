import { Controller } from 'react-hook-form';
import { busyLevels, noiseLevels } from '../../../domain';
import { Button, ProblemNotice, Row, Text } from '../../components';
import { AmountField, CurrencyPicker } from '../../money';
import { busyWords, noiseWords } from '../answerWords';
import { LevelField } from './LevelField';
import { MyShareChip } from './MyShareChip';
import { useAnswerForm, type AnswerFormProps } from './useAnswerForm';

const busyIcons = {
  quiet: 'person',
  moderate: 'people',
  packed: 'flame',
} as const;
const noiseIcons = {
  1: 'volume-low',
  2: 'volume-medium',
  3: 'volume-high',
} as const;

export function Questions(props: AnswerFormProps) {
  const { visit } = props;
  const {
    control,
    currency,
    isEdit,
    isSending,
    problem,
    fillCost,
    send,
    skip,
    deny,
  } = useAnswerForm(props);
  return (
    <>
      <LevelField
        control={control}
        name="busy"
        question="How busy was it?"
        levels={busyLevels.map(value => ({
          value,
          label: busyWords[value],
          icon: busyIcons[value],
        }))}
      />
      <LevelField
        control={control}
        name="noise"
        question="How loud?"
        levels={noiseLevels.map(value => ({
          value,
          label: noiseWords[value],
          icon: noiseIcons[value],
        }))}
      />
      <AmountField
        control={control}
        name="cost"
        label="Cost per person, roughly"
        hint="Any of the three can be left out."
        currency={currency}
        returnKeyType="done"
        onSubmitEditing={() => send()}
        trailing={
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <CurrencyPicker value={field.value} onChange={field.onChange} />
            )}
          />
        }
      />
      {visit.groupId !== null && <MyShareChip visit={visit} onUse={fillCost} />}
      <ProblemNotice problem={problem} />
      <Row gap="md" align="stretch">
        {!isEdit && <Button variant="outline" label="Skip" onPress={skip} />}
        <Button
          grow
          label={isEdit ? 'Save' : 'Send'}
          busy={isSending}
          onPress={send}
        />
      </Row>
      <Row gap="lg">
        <Text variant="caption" tone="muted" grow>
          {visit.groupId && 'Your group sees your answers. '}
          Others see only averages.
        </Text>
        {!isEdit && (
          <Button variant="link" label="I didn’t go" onPress={deny} />
        )}
      </Row>
    </>
  );
}
