import { TEMPERATURE_PRESETS_K, TEMPERATURE_RANGES } from '../../constants/statesOfMatter';

let temperatureStepsK;

function createTemperatureSteps() {
  const stepsK = new Set(Object.values(TEMPERATURE_PRESETS_K));
  for (const { startK, endK, stepK } of TEMPERATURE_RANGES) {
    for (let temperatureK = startK; temperatureK <= endK; temperatureK += stepK) {
      stepsK.add(temperatureK);
    }
  }
  return [...stepsK].sort((first, second) => first - second);
}

/** Returns the temperatures (kelvin) that the slider offers, ascending, the presets included. */
export function getTemperatureSteps() {
  temperatureStepsK ??= createTemperatureSteps();
  return temperatureStepsK;
}
