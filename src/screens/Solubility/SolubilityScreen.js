import { useState } from 'react';

import { getSolubilityCell } from '../../../utils/dataset/solubility';
import { formatKsp, getSaltLabel } from '../../../utils/solubility/describeSalt';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { LandscapeSolubility } from './LandscapeSolubility';
import { PortraitSolubility } from './PortraitSolubility';

function getAnnouncement(cell, t, language) {
  const label = getSaltLabel(cell, t);
  const ksp = formatKsp(cell, language);
  return ksp === null ? label : t('solubility.kspAnnouncement', { label, ksp });
}

export function SolubilityScreen() {
  const { t, language } = useTranslation();
  const { isLandscape } = useWindowClass();
  const [pressedCell, setPressedCell] = useState(null);
  // Until the first press the card shows lead(II) iodide, which has a value in every row.
  const selectedCell = pressedCell ?? getSolubilityCell('Pb^2+', 'I^-');
  useAnnouncement(pressedCell && getAnnouncement(pressedCell, t, language));

  const Layout = isLandscape ? LandscapeSolubility : PortraitSolubility;
  return (
    <Screen title={t('tools.solubility.title')} isScrolling={false}>
      <Layout selectedCell={selectedCell} onSelect={setPressedCell} />
    </Screen>
  );
}
