import { compact } from 'es-toolkit';
import { cautionsFor, countNeeds, type Place } from '../../../domain';
import { Card } from '../../components';
import { useMyTastes } from '../../picks/useMyTastes';
import { Cautions } from '../components/Cautions';

/** What my own diet and allergies make of a place, if anything. */
export function MyCautions({ place }: { place: Place }) {
  const cautions = cautionsFor(place, countNeeds(compact([useMyTastes()])));
  return (
    cautions.length > 0 && (
      <Card gap="sm">
        <Cautions cautions={cautions} />
      </Card>
    )
  );
}
