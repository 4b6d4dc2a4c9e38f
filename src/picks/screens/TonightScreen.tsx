import { Header, Screen } from '../../components';
import { TonightPicks } from '../tonight/TonightPicks';

export default function TonightScreen() {
  return (
    <Screen header={<Header title="Tonight’s three picks" />}>
      <TonightPicks title="Open tonight" />
    </Screen>
  );
}
