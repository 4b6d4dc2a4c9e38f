import { cuisineLabel, type Insights } from '../../../domain';
import {
  Card,
  dishForCuisine,
  IconCircle,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../components';

type Props = {
  cuisines: Readonly<Insights['cuisines']>;
  memberCount: number;
  note: string;
};

export function CuisineChart({ cuisines, memberCount, note }: Props) {
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" heading>
          Most-liked cuisines
        </Text>
        <Text tone="muted">{note}</Text>
      </Stack>
      {cuisines.map(({ cuisine, fans }) => (
        <Row
          key={cuisine}
          gap="md"
          accessible
          role="img"
          aria-label={`${cuisineLabel(cuisine)}: liked by ${fans} of ${memberCount}`}
        >
          <IconCircle dish={dishForCuisine(cuisine)} />
          <Stack gap="xs" grow>
            <Row>
              <Text variant="label" grow>
                {cuisineLabel(cuisine)}
              </Text>
              <Text tone="muted" tabular>
                {fans} of {memberCount}
              </Text>
            </Row>
            <ProgressBar
              value={fans / memberCount}
              leading={fans === cuisines[0]?.fans}
            />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
