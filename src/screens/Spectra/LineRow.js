import { memo } from 'react';

import { describeLine } from '../../../utils/spectrum/formatLine';
import { SpectralLineValues } from '../../components/SpectralLineValues';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../hooks/useTranslation';

/** A line that can be selected. A press calls `onSelect(z, line)`. */
export const LineRow = memo(function LineRow({ z, line, isSelected, onSelect }) {
  const { t, language } = useTranslation();
  return (
    <Touchable
      role="radio"
      label={describeLine(line, t, language)}
      aria-checked={isSelected}
      onPress={() => onSelect(z, line)}
    >
      <SpectralLineValues line={line} isSelected={isSelected} />
    </Touchable>
  );
});
