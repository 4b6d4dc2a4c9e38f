import type { News } from '../../../domain';
import { Card, Icon } from '../../components';
import { GoogleCredit, PlaceRow } from '../../places';

type Winner = Extract<News, { type: 'winner' }>;

const headlines: Record<Winner['how'], string> = {
  count: 'Winner',
  draw: 'Settled',
  runnerUp: 'Switched to the runner-up',
};

type Props = { news: Winner; onPress(): void };

export function WinnerNewsCard({ news, onPress }: Props) {
  return (
    <Card tone="tint" padding="md">
      <PlaceRow
        place={news.placeId}
        photoSize={48}
        overline={headlines[news.how]}
        subtitle={<GoogleCredit />}
        trailing={<Icon name="trophy" tone="action" />}
        onPress={onPress}
      />
    </Card>
  );
}
