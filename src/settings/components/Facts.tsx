import { IconCircle, Row, Stack, Text, type IconName } from '../../components';
import { SettingsGroup } from './SettingsGroup';

export type Fact = [icon: IconName, title: string, detail: string];

export function Facts({ title, facts }: { title: string; facts: Fact[] }) {
  return (
    <SettingsGroup title={title}>
      {facts.map(([icon, name, detail]) => (
        <Row key={name} gap="md">
          <IconCircle icon={icon} />
          <Stack grow gap="xxs">
            <Text variant="title">{name}</Text>
            <Text tone="muted">{detail}</Text>
          </Stack>
        </Row>
      ))}
    </SettingsGroup>
  );
}
