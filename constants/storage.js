export const STORAGE_FORMAT_VERSION = 1;

export const STORAGE_KEYS = {
  settings: 'lantha.settings',
  favourites: 'lantha.favourites',
  history: 'lantha.history',
  attempts: 'lantha.attempts',
  missedElements: 'lantha.missedElements',
};

export const MAX_HISTORY_ENTRIES = 50;
