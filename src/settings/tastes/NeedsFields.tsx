import { upperFirst } from 'es-toolkit';
import { allergens, diets } from '../../../domain';
import { Card, Chip, ChipGroup, Notice, SectionHeader } from '../../components';
import { useChoices } from './useChoices';

type Props = {
  title: string;
  choices: ReturnType<typeof useChoices>;
};

function NeedsCard({ title, choices }: Props) {
  return (
    <Card gap="sm" role="group" aria-label={title}>
      <SectionHeader title={title} small />
      <ChipGroup>
        {choices.map(({ option, ...choice }) => (
          <Chip
            key={option}
            label={upperFirst(option)}
            icon={choice.selected ? 'checkmark' : 'add'}
            {...choice}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

export function NeedsFields() {
  return (
    <>
      <NeedsCard title="Diets" choices={useChoices('diets', diets)} />
      <NeedsCard
        title="Allergies"
        choices={useChoices('allergens', allergens)}
      />
      <Notice
        tone="warning"
        title="We can’t tell you a place is safe."
        message="We avoid obvious clashes, but can’t see into a kitchen. Always ask."
      />
    </>
  );
}
