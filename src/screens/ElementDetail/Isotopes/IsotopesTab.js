import { getIsotopes } from '../../../../utils/dataset/nuclides';
import { formatNuclideSymbol } from '../../../../utils/nuclide/formatNuclide';
import { useTranslation } from '../../../hooks/useTranslation';
import { Footnote } from '../Footnote';
import { ListTabLayout } from '../TabLayouts';
import { IsotopeRow } from './IsotopeRow';
import { IsotopeSummary } from './IsotopeSummary';

export function IsotopesTab({ element }) {
  const { t } = useTranslation();
  return (
    <ListTabLayout
      // Another element's list starts again from the top, where its natural isotopes are.
      key={element.z}
      summary={<IsotopeSummary element={element} />}
      footer={<Footnote>{t('detail.isotopes.decayNote')}</Footnote>}
      sections={[{ key: 'all', title: t('detail.isotopes.all'), data: getIsotopes(element.z) }]}
      getRowKey={formatNuclideSymbol}
      renderRow={(isotope) => <IsotopeRow isotope={isotope} category={element.category} />}
    />
  );
}
