import { ROOM_TEMPERATURE_K } from '../../constants/units';
import { getStateAtTemperature } from '../element/getStateAtTemperature';
import { formatElectronConfig, formatOxidationState } from '../format/formatProperty';
import { getCategoryLabel } from '../i18n/elementLabels';

function describeState(element, t) {
  const state = getStateAtTemperature(element, ROOM_TEMPERATURE_K);
  return state === 'unknown' ? null : t(`property.state.${state}`);
}

function describeOxidationStates({ commonOxidationStates }, language) {
  if (commonOxidationStates.length === 0) return null;
  return commonOxidationStates.map((state) => formatOxidationState(state, language)).join(', ');
}

function describeDiscovery({ discoveryYear }, t) {
  if (discoveryYear === null) return null;
  return discoveryYear < 0 ? t('property.knownSinceAntiquity') : String(discoveryYear);
}

const createEntry = (text, noteKey = null) => ({
  text,
  noteKey: text === null ? 'common.notDetermined' : noteKey,
});

/**
 * Returns the non-numeric facts of `element` as `{text, noteKey}`, keyed by the translation key of
 * each fact's label. `text` is null for a missing value.
 */
export function describeFacts(element, t, language) {
  return {
    'property.category': createEntry(getCategoryLabel(element, t)),
    'compare.state': createEntry(describeState(element, t)),
    'property.electronConfig': createEntry(
      formatElectronConfig(element.electronConfig),
      element.isConfigPredicted ? 'compare.predicted' : null,
    ),
    'compare.commonOxidationStates': createEntry(describeOxidationStates(element, language)),
    'property.discoveryYear': createEntry(describeDiscovery(element, t)),
  };
}
