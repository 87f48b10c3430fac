import { formatTemperature } from './formatTemperature';

test.each([
  [298.15, 'en', '298.15', '25'],
  [273.15, 'de', '273,15', '0'],
  [373.15, 'en', '373.15', '100'],
  [0, 'en', '0', '−273'],
])('%d K in %s is %s K and %s °C', (temperatureK, language, expectedKelvin, expectedCelsius) => {
  expect(formatTemperature(temperatureK, language)).toEqual({
    kelvin: `${expectedKelvin}\u00A0K`,
    celsius: `${expectedCelsius}\u00A0°C`,
  });
});
