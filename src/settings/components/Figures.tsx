import { Card, Row, Stack, Text } from '../../components';

interface Figure {
  label: string;
  /** Undefined until it is known. */
  value: string | number | undefined;
}

export function Figures({ figures }: { figures: Figure[] }) {
  return (
    <Card padding="md">
      <Row align="start">
        {figures.map(({ label, value }) => (
          <Stack key={label} gap="none" align="center" grow accessible>
            <Text variant="section" tone="action" tabular>
              {value ?? '–'}
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
