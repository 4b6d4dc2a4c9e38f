import { Header, Notice, Screen } from '../../components';
import { useAppSelector } from '../../store';
import { Facts, type Fact } from '../components/Facts';
import { DeleteBar } from '../deletion/DeleteBar';

const going: Fact[] = [
  [
    'person-outline',
    'Your profile',
    'Name, photo, email, payment names and every sign-in.',
  ],
  [
    'restaurant-outline',
    'Your tastes and history',
    'Diets, allergies, favourites, visits and reviews.',
  ],
];

const staying: Fact[] = [
  [
    'chatbubbles-outline',
    'Messages, results and bills',
    'You show as “Former member”. Settle what you owe first.',
  ],
  [
    'people-outline',
    'Groups and plans',
    'Yours pass to another member. A group with only you in it is deleted.',
  ],
];

export default function DeleteAccountScreen() {
  // The bar starts afresh when a link is sent and when it is opened.
  const awaitedEmail = useAppSelector(state => state.account.emailToConfirm);

  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={<DeleteBar key={awaitedEmail} />}
    >
      <Notice
        tone="warning"
        title="Paying for Premium?"
        message="Cancel it in your app store too. Deleting your account doesn’t."
      />
      <Facts title="What goes for good" facts={going} />
      <Facts title="What stays" facts={staying} />
    </Screen>
  );
}
