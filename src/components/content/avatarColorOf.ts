import { avatarColors } from '../../theme';
import { pickBySeed } from '../art/pickBySeed';

/** A person's own colour, unless someone before them in `among` has it and another is still free. */
export function avatarColorOf(id: string, among: readonly string[] = []) {
  let free: readonly string[] = avatarColors;
  for (const other of among.slice(0, avatarColors.length)) {
    const own = pickBySeed(avatarColors, other);
    const color = free.includes(own) ? own : (free[0] ?? own);
    if (other === id) {
      return color;
    }
    free = free.filter(candidate => candidate !== color);
  }
  return pickBySeed(avatarColors, id);
}
