import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslation } from '../../hooks/useTranslation';

export function ViewToggle({ view, onChange, isVertical }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('table.view')}
      options={[
        { value: 'grid', icon: 'grid', label: t('table.gridView') },
        { value: 'list', icon: 'list', label: t('table.listView') },
      ]}
      value={view}
      onChange={onChange}
      isVertical={isVertical}
    />
  );
}
