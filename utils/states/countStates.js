import { STATES } from '../../constants/statesOfMatter';
import { getElements } from '../dataset/elements';
import { getStateAtTemperature } from '../element/getStateAtTemperature';

/** Returns `{solid, liquid, gas, unknown}`: the element counts at `temperatureK` (kelvin). */
export function countStates(temperatureK) {
  const countsByState = Object.fromEntries(STATES.map((state) => [state, 0]));
  for (const element of getElements()) {
    countsByState[getStateAtTemperature(element, temperatureK)] += 1;
  }
  return countsByState;
}
