import {
  glancePassSchema,
  type Glance,
  type GlanceAnswer,
  type GlancePass,
} from '../../domain';
import { fetchGlance, sendAnswer } from '../api/glance';
import type { KeyValueStorage } from '../services';
import type { Surfaces } from '../services/surfaces';

const PASS_KEY = 'glancePass';

interface Canvas {
  /** Nobody asks the server for what nobody would see. */
  isInUse(): Promise<boolean>;
  draw(glance: Glance): Promise<unknown>;
}

export interface DrawnSurfaces extends Surfaces {
  /** Sends it, redraws every surface and gives what they now show. */
  answer(answer: GlanceAnswer): Promise<Glance>;
}

/** Surfaces that JavaScript draws, as Android's are. They run with the app closed. */
export function drawnSurfaces(
  secrets: KeyValueStorage,
  { isInUse, draw }: Canvas,
): DrawnSurfaces {
  async function readPass() {
    const kept = await secrets.getItem(PASS_KEY);
    return kept ? glancePassSchema.parse(JSON.parse(kept)) : null;
  }

  let asked = 0;
  let drawn = 0;
  async function show(ask: (pass: GlancePass | null) => Promise<Glance>) {
    const turn = ++asked;
    const glance = await ask(await readPass());
    // A slow reply must not cover a later one, least of all a sign-out.
    if (turn > drawn) {
      drawn = turn;
      await draw(glance);
    }
    return glance;
  }

  async function refresh() {
    if (await isInUse()) {
      await show(fetchGlance);
    }
  }

  return {
    readPass,
    refresh,
    answer: answer => show(pass => sendAnswer(pass, answer)),
    async handOver(pass) {
      await (pass
        ? secrets.setItem(PASS_KEY, JSON.stringify(pass))
        : secrets.removeItem(PASS_KEY));
      await refresh();
    },
  };
}
