import { getNeighbors } from '../../../utils/compare/getNeighbors';
import { ListCard } from '../../components/Card';
import { ElementRow } from '../../components/ElementRow';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';

/** Offers the neighbours of `element` as the second element. Calls `onSelect(z)`. */
export function NeighborSuggestions({ element, onSelect }) {
  const { t } = useTranslation();
  return (
    <Section title={t('compare.neighbors')}>
      <ListCard>
        {getNeighbors(element).map((neighbor) => (
          <ElementRow key={neighbor.z} element={neighbor} onSelect={onSelect} />
        ))}
      </ListCard>
    </Section>
  );
}
