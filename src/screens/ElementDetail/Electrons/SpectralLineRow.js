import { memo } from 'react';
import { View } from 'react-native';

import { describeLine } from '../../../../utils/spectrum/formatLine';
import { SpectralLineValues } from '../../../components/SpectralLineValues';
import { useTranslation } from '../../../hooks/useTranslation';

export const SpectralLineRow = memo(function SpectralLineRow({ line }) {
  const { t, language } = useTranslation();
  return (
    <View accessible role="img" aria-label={describeLine(line, t, language)}>
      <SpectralLineValues line={line} />
    </View>
  );
});
