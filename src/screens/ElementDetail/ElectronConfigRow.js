import { formatElectronConfig } from '../../../utils/format/formatProperty';
import { PropertyRow } from '../../components/PropertyRow';
import { useTranslation } from '../../hooks/useTranslation';

export function ElectronConfigRow({ element }) {
  const { t } = useTranslation();
  return (
    <PropertyRow
      label={t('property.electronConfig')}
      value={formatElectronConfig(element.electronConfig)}
      note={element.isConfigPredicted ? t('detail.predicted') : null}
    />
  );
}
