import { TEMPERATURE_PRESETS_K, TEMPERATURE_TICKS_K } from '../../../constants/statesOfMatter';
import { formatTemperature } from '../../../utils/states/formatTemperature';
import { getTemperatureSteps } from '../../../utils/states/getTemperatureSteps';
import { OptionChips } from '../../components/GridWithPanel/OptionChips';
import { useHasSidePanel } from '../../components/GridWithPanel/useHasSidePanel';
import { Slider } from '../../components/Slider';
import { useTranslation } from '../../hooks/useTranslation';

/** The temperature slider and its presets. Calls `onChange(temperatureK)`. */
export function TemperatureControls({ temperatureK, temperatureText, onChange }) {
  const { t, language } = useTranslation();
  const hasSidePanel = useHasSidePanel();
  const presets = Object.entries(TEMPERATURE_PRESETS_K).map(([presetId, value]) => ({
    value,
    title: t(`states.preset.${presetId}`),
  }));
  return (
    <>
      <Slider
        testID="temperature-slider"
        label={t('states.temperature')}
        decrementLabel={t('states.decrease')}
        incrementLabel={t('states.increase')}
        values={getTemperatureSteps()}
        value={temperatureK}
        valueText={temperatureText}
        ticks={TEMPERATURE_TICKS_K.map((value) => ({
          value,
          label: formatTemperature(value, language).kelvin,
        }))}
        isStacked={hasSidePanel}
        onChange={onChange}
      />
      <OptionChips
        label={t('states.presets')}
        options={presets}
        value={temperatureK}
        onChange={onChange}
      />
    </>
  );
}
