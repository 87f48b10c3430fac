import { useState } from 'react';

import { STATE_COLORS } from '../../../constants/stateColors';
import { ROOM_TEMPERATURE_K } from '../../../constants/units';
import { getElement, getElementBySymbol } from '../../../utils/dataset/elements';
import { getStateAtTemperature } from '../../../utils/element/getStateAtTemperature';
import { getElementValueLabel } from '../../../utils/i18n/getElementValueLabel';
import { countStates } from '../../../utils/states/countStates';
import { formatTemperature } from '../../../utils/states/formatTemperature';
import { GridWithPanel } from '../../components/GridWithPanel/GridWithPanel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemeVariant } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { PhaseCard } from './PhaseCard';
import { StateLegend } from './StateLegend';
import { TemperatureControls } from './TemperatureControls';

const MIN_DIGIT_COUNT_FOR_STATE_NAME = 5;

export function StatesOfMatterScreen() {
  const { t, language } = useTranslation();
  const stateColors = useThemeVariant(STATE_COLORS);
  const [temperatureK, setTemperatureK] = useState(ROOM_TEMPERATURE_K);
  const [selectedZ, setSelectedZ] = useState(getElementBySymbol('Hg').z);
  const temperatureTexts = formatTemperature(temperatureK, language);
  const temperatureText = t('states.temperatureText', temperatureTexts);
  const countsByState = countStates(temperatureK);
  const summary = t('states.summary', { temperature: temperatureText, ...countsByState });

  function describeCell(element, digitCount) {
    const state = getStateAtTemperature(element, temperatureK);
    const stateName = t(`property.state.${state}`);
    const shouldShowName = digitCount >= MIN_DIGIT_COUNT_FOR_STATE_NAME && state !== 'unknown';
    return {
      fill: stateColors[state].fill,
      textColor: stateColors[state].text,
      value: shouldShowName ? stateName : t(`states.symbol.${state}`),
      label: getElementValueLabel(element, stateName, t, language),
    };
  }

  useAnnouncement(summary);

  return (
    <GridWithPanel
      title={t('tools.statesOfMatter.title')}
      gridProps={{
        label: t('table.title'),
        describeCell,
        selectedZ,
        onSelect: setSelectedZ,
        renderGap: (gapSize) => (
          <StateLegend
            {...gapSize}
            {...temperatureTexts}
            countsByState={countsByState}
            label={summary}
          />
        ),
      }}
      heading={temperatureText}
      controls={
        <TemperatureControls
          temperatureK={temperatureK}
          temperatureText={temperatureText}
          onChange={setTemperatureK}
        />
      }
      details={<PhaseCard element={getElement(selectedZ)} temperatureK={temperatureK} />}
      note={t('states.note')}
    />
  );
}
