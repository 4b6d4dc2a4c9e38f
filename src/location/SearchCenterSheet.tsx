import { Button, Notice, Sheet } from '../components';
import { useServices } from '../context/ServicesContext';
import { AddressFinder } from './AddressFinder';
import { obstacleWords } from './obstacleWords';
import type { SearchCenter } from './useSearchCenter';

export function SearchCenterSheet({ where }: { where: SearchCenter }) {
  const { links } = useServices();
  const { obstacle } = where;
  return (
    <Sheet
      title="Where shall we look?"
      visible={where.isChoosing}
      onClose={where.stopChoosing}
    >
      <AddressFinder
        autoFocus={obstacle !== undefined}
        onChoose={where.chooseAddress}
      />
      {obstacle && (
        <Notice
          icon="navigate"
          message={`${obstacleWords[obstacle]}, so type an address.`}
          action={
            obstacle === 'denied'
              ? { label: 'Open Settings', onPress: () => links.openSettings() }
              : undefined
          }
        />
      )}
      <Button
        label="Use my location"
        icon="navigate"
        variant={obstacle ? 'outline' : 'tinted'}
        busy={where.isLocating}
        onPress={where.chooseNearMe}
      />
    </Sheet>
  );
}
