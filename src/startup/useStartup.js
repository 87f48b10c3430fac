import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { isDatasetIntact } from '../../utils/dataset/isDatasetIntact';
import { matchLanguage } from '../../utils/i18n/matchLanguage';
import { createAppStore } from '../store/createAppStore';
import { loadFonts } from './loadFonts';

const computeSha256 = (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

async function runStartup(storage, expectedChecksum) {
  const defaultLanguage = matchLanguage(getLocales()[0].languageTag);
  const [, store, isIntact] = await Promise.all([
    loadFonts(),
    createAppStore({ storage, defaultLanguage }),
    isDatasetIntact(expectedChecksum, computeSha256),
  ]);
  return { store, isIntact };
}

/**
 * Loads the fonts, reads the stored records and verifies the dataset, all behind the splash
 * screen. Returns null until then, and `{store, isIntact}` afterwards.
 */
export function useStartup(storage, expectedChecksum) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    runStartup(storage, expectedChecksum).then(setResult);
  }, [storage, expectedChecksum]);

  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  return result;
}
