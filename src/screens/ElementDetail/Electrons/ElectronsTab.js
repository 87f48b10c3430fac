import { useMemo } from 'react';

import { rankLinesByBand } from '../../../../utils/spectrum/rankLinesByBand';
import { useTranslation } from '../../../hooks/useTranslation';
import { Footnote } from '../Footnote';
import { ListTabLayout } from '../TabLayouts';
import { BohrCard } from './BohrCard';
import { EmissionSection } from './EmissionSection';
import { OrbitalsSection } from './OrbitalsSection';
import { SpectralLineRow } from './SpectralLineRow';

const getLineKey = (line) => String(line.wavelengthNm);
const renderLine = (line) => <SpectralLineRow line={line} />;

export function ElectronsTab({ element }) {
  const { t } = useTranslation();
  const sections = useMemo(
    () =>
      rankLinesByBand(element.z).map(({ band, lines }) => ({
        key: band,
        title: t(`detail.electrons.band.${band}`),
        data: lines,
      })),
    [element.z, t],
  );
  const hasLines = sections.length > 0;

  return (
    <ListTabLayout
      summary={
        <>
          <BohrCard element={element} />
          <OrbitalsSection element={element} />
        </>
      }
      header={<EmissionSection z={element.z} hasLines={hasLines} />}
      footer={hasLines ? <Footnote>{t('detail.electrons.intensityNote')}</Footnote> : null}
      sections={sections}
      getRowKey={getLineKey}
      renderRow={renderLine}
    />
  );
}
