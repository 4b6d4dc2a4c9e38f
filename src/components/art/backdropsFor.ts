import type { BackdropName } from '../../theme';
import type { DishName } from './dishes';

type Grounds = readonly [BackdropName, ...BackdropName[]];

const behindGolden: Grounds = ['teal', 'rose', 'violet', 'sky', 'leaf'];
const behindRed: Grounds = ['amber', 'teal', 'sky', 'leaf'];
const behindGreen: Grounds = ['amber', 'rose', 'violet', 'sky'];

const exceptions: Partial<Record<DishName, Grounds>> = {
  taco: ['rose', 'teal', 'violet', 'sky'],
  ramen: behindRed,
  sushi: behindRed,
  chilli: behindRed,
  lobster: behindRed,
  steak: behindRed,
  bento: behindRed,
  fries: behindRed,
  salad: behindGreen,
  avocado: behindGreen,
  olive: behindGreen,
};

/** The grounds that a dish stands out on, best first. Most food is golden. */
export function backdropsFor(dish: DishName): Grounds {
  return exceptions[dish] ?? behindGolden;
}
