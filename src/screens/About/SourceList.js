import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { CreditRow } from './CreditRow';

// The no-break space keeps the dot from starting a line.
const SEPARATOR = '\u00A0· ';

/** The unit, sources and conditions of each of `entries` (see constants/dataSources.js). */
export function SourceList({ entries }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {entries.map(({ id, titleKeys, unit, sources }) => (
        <CreditRow key={id} title={titleKeys.map((key) => t(key)).join(SEPARATOR)} badge={unit}>
          {sources.length > 0 && <Text preset="caption">{sources.join(SEPARATOR)}</Text>}
          <Text preset="caption" color="textSecondary">
            {t(`about.conditions.${id}`)}
          </Text>
        </CreditRow>
      ))}
    </ListCard>
  );
}
