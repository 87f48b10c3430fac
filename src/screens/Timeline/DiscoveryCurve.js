import Svg, { Path } from 'react-native-svg';

import { ELEMENT_COUNT } from '../../../constants/periodicTable';
import { FIRST_YEAR, LAST_YEAR } from '../../../constants/timeline';
import { createKnownCountPath } from '../../../utils/timeline/createKnownCountPath';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 32;

/** The growing count of known elements, drawn above the slider and tinted up to `year`. */
export function DiscoveryCurve({ year }) {
  const theme = useTheme();
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${LAST_YEAR - FIRST_YEAR} ${ELEMENT_COUNT}`}
      preserveAspectRatio="none"
    >
      <Path d={createKnownCountPath(LAST_YEAR)} fill={theme.outline} fillOpacity={0.25} />
      <Path d={createKnownCountPath(year)} fill={theme.accent} fillOpacity={0.35} />
    </Svg>
  );
}
