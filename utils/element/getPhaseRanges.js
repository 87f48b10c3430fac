import { ROOM_TEMPERATURE_K } from '../../constants/units';
import { getStateAtTemperature } from './getStateAtTemperature';

const HEADROOM_RATIO = 1.25;
const ROUNDING_STEP_K = 100;

/**
 * Returns the element's states at 1 atm as `[{state, fromK, toK}]`, from 0 K to a round temperature
 * above both its last transition and room temperature. Returns [] when no transition is known.
 */
export function getPhaseRanges(element) {
  const transitionsK = [element.meltK, element.boilK, element.sublimationK].filter(
    (temperatureK) => temperatureK !== null,
  );
  if (transitionsK.length === 0) return [];

  const highestK = Math.max(ROOM_TEMPERATURE_K, ...transitionsK);
  const maxK = Math.ceil((highestK * HEADROOM_RATIO) / ROUNDING_STEP_K) * ROUNDING_STEP_K;
  return [0, ...transitionsK].map((fromK, index) => ({
    state: getStateAtTemperature(element, fromK),
    fromK,
    toK: transitionsK[index] ?? maxK,
  }));
}
