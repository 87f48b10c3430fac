import { LANGUAGES } from './languages';

/** The allowed values of each setting. */
export const SETTING_OPTIONS = {
  language: LANGUAGES,
  theme: ['system', 'light', 'dark'],
  reducedMotion: ['system', 'on', 'off'],
  defaultView: ['grid', 'list'],
};

/** The language has no fixed default: it comes from the device. */
export const DEFAULT_SETTINGS = { theme: 'system', reducedMotion: 'system', defaultView: 'grid' };
