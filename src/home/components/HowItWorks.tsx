import { Card, ListRow, SectionHeader } from '../../components';

const steps = [
  {
    dish: 'wave',
    title: 'Gather your people',
    subtitle: 'They join with a link, a code or a scan.',
  },
  {
    dish: 'ballot',
    title: 'Everyone votes',
    subtitle: 'On places nearby that suit you all.',
  },
  {
    dish: 'trophy',
    title: 'Go and eat',
    subtitle: 'One clear winner, with directions.',
  },
] as const;

/** Stands where the groups will be. */
export function HowItWorks() {
  return (
    <>
      <SectionHeader title="How it works" />
      <Card>
        {steps.map(step => (
          <ListRow key={step.dish} {...step} />
        ))}
      </Card>
    </>
  );
}
