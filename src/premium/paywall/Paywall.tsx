import { Loaded, Notice, Segmented, Sheet, Skeleton } from '../../components';
import { LegalLinks } from '../../settings/LegalLinks';
import { radii } from '../../theme';
import type { Wish } from '../PaywallContext';
import { tierNames } from '../premiumWords';
import { CheckoutBar } from './CheckoutBar';
import { GroupPicker } from './GroupPicker';
import { Perks } from './Perks';
import { PitchCard } from './PitchCard';
import { Prices } from './Prices';
import { usePaywall } from './usePaywall';

const tiers = [
  { value: 'premium', label: tierNames.premium },
  { value: 'group', label: tierNames.group },
] as const;

export function Paywall({ wish, onGone }: { wish: Wish; onGone(): void }) {
  const paywall = usePaywall(wish);
  const { offer } = paywall;

  return (
    <Sheet
      title="Tallyfork Premium"
      visible={paywall.isOpen}
      onClose={paywall.dismiss}
      onHidden={() => {
        onGone();
        paywall.carryOn();
      }}
      footer={<CheckoutBar paywall={paywall} />}
    >
      <PitchCard feature={wish.feature} />
      <Segmented
        label="Subscription"
        options={tiers}
        value={offer.tier}
        onChange={offer.setTier}
      />
      {offer.tier === 'group' && <GroupPicker offer={offer} />}
      {offer.obstacle ? (
        <Notice message={offer.obstacle} />
      ) : (
        <Loaded
          source={offer.products}
          compact
          skeleton={<Skeleton height={96} radius={radii.card} />}
          empty={
            <Notice
              icon="storefront-outline"
              title="Purchases are unavailable."
              message="Premium isn’t on sale here yet. Voting, chat and plans stay free."
            />
          }
        >
          {products => (
            <Prices
              products={products}
              chosen={offer.product}
              onChoose={offer.setPeriod}
            />
          )}
        </Loaded>
      )}
      <Perks tier={offer.tier} />
      <LegalLinks />
    </Sheet>
  );
}
