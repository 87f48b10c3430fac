import { useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { Chip } from './Chip';
import { Swatch } from './Swatch';

/** A selectable chip with a category's name and colour. */
export function CategoryChip({ category, ...props }) {
  const { t } = useTranslation();
  const { fill, strong } = useTheme().category[category];
  return (
    <Chip
      title={t(`category.name.${category}`)}
      leading={<Swatch fill={fill} borderColor={strong} />}
      {...props}
    />
  );
}
