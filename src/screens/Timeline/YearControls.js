import { YEAR_PRESETS, YEAR_TICKS } from '../../../constants/timeline';
import { getTimelineYears } from '../../../utils/timeline/discoveries';
import { OptionChips } from '../../components/GridWithPanel/OptionChips';
import { useHasSidePanel } from '../../components/GridWithPanel/useHasSidePanel';
import { Slider } from '../../components/Slider';
import { useTranslation } from '../../hooks/useTranslation';
import { DiscoveryCurve } from './DiscoveryCurve';

/** The year slider and its presets. Calls `onChange(year)`. */
export function YearControls({ year, onChange }) {
  const { t } = useTranslation();
  const hasSidePanel = useHasSidePanel();
  const presets = Object.entries(YEAR_PRESETS).map(([presetId, value]) => ({
    value,
    title: t(`timeline.preset.${presetId}`, { year: value }),
  }));
  return (
    <>
      <Slider
        testID="year-slider"
        label={t('timeline.year')}
        decrementLabel={t('timeline.previousYear')}
        incrementLabel={t('timeline.nextYear')}
        values={getTimelineYears()}
        value={year}
        valueText={String(year)}
        ticks={YEAR_TICKS.map((value) => ({ value, label: String(value) }))}
        isStacked={hasSidePanel}
        chart={<DiscoveryCurve year={year} />}
        onChange={onChange}
      />
      <OptionChips
        label={t('timeline.presets')}
        options={presets}
        value={year}
        onChange={onChange}
      />
    </>
  );
}
