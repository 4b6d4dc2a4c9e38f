import { markShape } from '../../../src/components/art/markShape';
import type { DeskState } from '../../desk';

const sources = {
  sample: 'The restaurants are made up: their ratings and prices are samples.',
  city: (
    <>
      Restaurants ©{' '}
      <a href="https://www.openstreetmap.org/copyright">
        OpenStreetMap contributors
      </a>
      . Their ratings, prices and photos are samples.
    </>
  ),
  google: 'Restaurants come from Google, and are billed to your key.',
};

export function Masthead({ restaurants }: Pick<DeskState, 'restaurants'>) {
  const { side, path, strokeWidth } = markShape;
  return (
    <header>
      <h1>
        <svg viewBox={`0 0 ${side} ${side}`} aria-hidden>
          <path d={path} strokeWidth={strokeWidth} />
        </svg>
        Tallyfork
      </h1>
      <p>Vote on one phone and watch the other. {sources[restaurants]}</p>
    </header>
  );
}
