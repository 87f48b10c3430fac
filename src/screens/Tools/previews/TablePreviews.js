import { STATE_COLORS } from '../../../../constants/stateColors';
import { ROOM_TEMPERATURE_K } from '../../../../constants/units';
import { getStateAtTemperature } from '../../../../utils/element/getStateAtTemperature';
import { isDiscoveredBy } from '../../../../utils/element/isDiscoveredBy';
import { roundHalfUp } from '../../../../utils/format/roundHalfUp';
import { createHeatmapScale } from '../../../../utils/heatmap/createHeatmapScale';
import { MiniTable } from '../../../components/MiniTable';
import { useTheme, useThemeVariant } from '../../../hooks/useTheme';
import { PREVIEW_WIDTH } from './previewSize';

const MENDELEEV_YEAR = 1869;

export function HeatmapPreview() {
  const theme = useTheme();
  const scale = createHeatmapScale('electronegativity');
  // Rounding leaves fewer colours, and each colour is one path.
  const getFill = ({ electronegativity }) =>
    electronegativity === null
      ? theme.surfaceMuted
      : scale.getColor(Math.min(scale.max, roundHalfUp(electronegativity, 1)));
  return <MiniTable width={PREVIEW_WIDTH} getFill={getFill} />;
}

export function StatesPreview() {
  const colors = useThemeVariant(STATE_COLORS);
  const getFill = (element) => colors[getStateAtTemperature(element, ROOM_TEMPERATURE_K)].fill;
  return <MiniTable width={PREVIEW_WIDTH} getFill={getFill} />;
}

export function TimelinePreview() {
  const theme = useTheme();
  const getFill = (element) =>
    isDiscoveredBy(element, MENDELEEV_YEAR)
      ? theme.category[element.category].strong
      : theme.surfaceMuted;
  return <MiniTable width={PREVIEW_WIDTH} getFill={getFill} />;
}
