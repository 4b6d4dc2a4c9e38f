import { Card, Header, Screen } from '../../components';
import { Facts, type Fact } from '../components/Facts';
import { DeleteAccountRow } from '../deletion/DeleteAccountRow';

const mine: Fact[] = [
  [
    'restaurant-outline',
    'Tastes, diets and allergies',
    'Groups see counts, such as “1 vegan”, and never whose.',
  ],
  [
    'heart-outline',
    'Favourites and history',
    'With your votes and reviews, they shape your picks. The area you asked about is kept for a day.',
  ],
  [
    'key-outline',
    'Your account',
    'Email address, devices, subscriptions, settings, and whom you’ve blocked or reported.',
  ],
];

const shared: Fact[] = [
  [
    'chatbubbles-outline',
    'Your name, photo and messages',
    'Also your ballots, poll answers, plans and replies.',
  ],
  [
    'receipt-outline',
    'Dinners and bills',
    'Where you went together, what you said afterwards and your shares. Payment names show while you’re owed.',
  ],
  [
    'location-outline',
    'Where a vote searched',
    'Rounded to about 100 m, and erased after 3 days. Tallyfork never follows where you go.',
  ],
];

const open: Fact[] = [
  [
    'star-outline',
    'Reviews',
    'Anyone on Tallyfork can read them, with your name.',
  ],
  [
    'stats-chart-outline',
    'After-dinner answers',
    'They count towards a place’s averages, with no name or date.',
  ],
  [
    'map-outline',
    'Searches and maps',
    'Google Maps gets the area and the words, and Mapbox draws the map. Neither is told your name.',
  ],
];

export default function StoredDataScreen() {
  return (
    <Screen header={<Header title="What Tallyfork stores" />}>
      <Facts title="Private to you" facts={mine} />
      <Facts title="Shared with your groups" facts={shared} />
      <Facts title="Beyond your groups" facts={open} />
      <Card>
        <DeleteAccountRow />
      </Card>
    </Screen>
  );
}
