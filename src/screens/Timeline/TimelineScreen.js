import { useCallback, useState } from 'react';

import { ELEMENT_COUNT } from '../../../constants/periodicTable';
import { YEAR_PRESETS } from '../../../constants/timeline';
import { isDiscoveredBy } from '../../../utils/element/isDiscoveredBy';
import { getElementValueLabel } from '../../../utils/i18n/getElementValueLabel';
import { getKnownElements } from '../../../utils/timeline/discoveries';
import { getDiscoveryText } from '../../../utils/timeline/getDiscoveryText';
import { GridWithPanel } from '../../components/GridWithPanel/GridWithPanel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { DiscoveryCard } from './DiscoveryCard';
import { YearControls } from './YearControls';
import { YearReadout } from './YearReadout';

export function TimelineScreen() {
  const theme = useTheme();
  const { t, language } = useTranslation();
  const [year, setYear] = useState(YEAR_PRESETS.mendeleev);
  const [selectedZ, setSelectedZ] = useState(null);
  const counts = { knownCount: getKnownElements(year).length, totalCount: ELEMENT_COUNT };
  const countText = t('timeline.knownCount', counts);
  const summary = t('timeline.summary', { year, ...counts });

  // Clearing selectedZ makes the card show the latest discoveries of newYear.
  const changeYear = useCallback((newYear) => {
    setYear(newYear);
    setSelectedZ(null);
  }, []);

  function describeCell(element) {
    const createLabel = (text) => getElementValueLabel(element, text, t, language);
    if (!isDiscoveredBy(element, year)) {
      const label = createLabel(t('timeline.undiscovered'));
      return { fill: theme.surface, textColor: theme.textSecondary, value: '?', label };
    }
    const { discoveryYear } = element;
    return {
      fill: theme.category[element.category].fill,
      textColor: theme.category[element.category].text,
      value: discoveryYear < 0 ? t('timeline.antiquityAbbreviation') : String(discoveryYear),
      label: createLabel(getDiscoveryText(element, t)),
    };
  }

  useAnnouncement(summary);

  return (
    <GridWithPanel
      title={t('tools.timeline.title')}
      gridProps={{
        label: t('table.title'),
        describeCell,
        selectedZ,
        onSelect: setSelectedZ,
        renderGap: (gapSize) => (
          <YearReadout {...gapSize} year={year} countText={countText} label={summary} />
        ),
      }}
      heading={t('timeline.heading', { year })}
      controls={<YearControls year={year} onChange={changeYear} />}
      details={<DiscoveryCard year={year} selectedZ={selectedZ} />}
      note={t('timeline.note')}
    />
  );
}
