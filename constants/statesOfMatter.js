import { ROOM_TEMPERATURE_K, ZERO_CELSIUS_K } from './units';

export const STATES = ['solid', 'liquid', 'gas', 'unknown'];

/**
 * The slider's step in each range of temperature. Low temperatures need fine steps: neon is liquid
 * only from 24.6 K to 27.1 K.
 */
export const TEMPERATURE_RANGES = [
  { startK: 0, endK: 10, stepK: 1 },
  { startK: 10, endK: 120, stepK: 2 },
  { startK: 120, endK: 400, stepK: 5 },
  { startK: 400, endK: 1000, stepK: 20 },
  { startK: 1000, endK: 6000, stepK: 50 },
];

export const TEMPERATURE_TICKS_K = [0, 200, 1000, 6000];

/** The Sun's is the nominal effective temperature of IAU 2015 Resolution B3. */
export const TEMPERATURE_PRESETS_K = {
  roomTemperature: ROOM_TEMPERATURE_K,
  absoluteZero: 0,
  liquidNitrogen: 77,
  waterFreezes: ZERO_CELSIUS_K,
  bodyTemperature: 310.15,
  waterBoils: 373.15,
  sunSurface: 5772,
};
