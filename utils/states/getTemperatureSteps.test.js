import { TEMPERATURE_PRESETS_K, TEMPERATURE_TICKS_K } from '../../constants/statesOfMatter';
import { getElements } from '../dataset/elements';
import { getStateAtTemperature } from '../element/getStateAtTemperature';
import { getTemperatureSteps } from './getTemperatureSteps';

const stepsK = getTemperatureSteps();

test('the steps run from 0 K to 6000 K', () => {
  expect([stepsK[0], stepsK.at(-1)]).toEqual([0, 6000]);
});

test('every preset and tick is a step', () => {
  const expectedStepsK = [...Object.values(TEMPERATURE_PRESETS_K), ...TEMPERATURE_TICKS_K];
  expect(stepsK).toEqual(expect.arrayContaining(expectedStepsK));
});

test('every element with a boiling point is liquid at some step', () => {
  const skippedSymbols = getElements()
    .filter((element) => element.boilK !== null)
    .filter(
      (element) => !stepsK.some((stepK) => getStateAtTemperature(element, stepK) === 'liquid'),
    )
    .map(({ symbol }) => symbol);
  expect(skippedSymbols).toEqual([]);
});
