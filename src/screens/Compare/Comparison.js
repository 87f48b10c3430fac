import { memo } from 'react';

import { ATOM_PROPERTIES, BULK_PROPERTIES } from '../../../constants/compare';
import { compareProperty } from '../../../utils/compare/compareProperty';
import { describeFacts } from '../../../utils/compare/describeFacts';
import { getElement } from '../../../utils/dataset/elements';
import { ListCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { ComparedValues } from './ComparedValues';
import { StackedSpectra } from './StackedSpectra';

const QUALIFIER_KEYS = {
  atomicRadius: 'property.calculated',
  electronegativity: 'property.paulingScale',
};

function PropertySection({ title, properties, elements }) {
  const { t, language } = useTranslation();
  return (
    <Section title={title}>
      <ListCard>
        {properties.map((property) => (
          <ComparedValues
            key={property}
            title={t(`property.${property}`)}
            qualifier={property in QUALIFIER_KEYS ? t(QUALIFIER_KEYS[property]) : null}
            elements={elements}
            entries={compareProperty(elements, property, language)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function FactSection({ elements }) {
  const { t, language } = useTranslation();
  const factsByElement = elements.map((element) => describeFacts(element, t, language));
  return (
    <Section title={t('compare.section.facts')}>
      <ListCard>
        {Object.keys(factsByElement[0]).map((labelKey) => (
          <ComparedValues
            key={labelKey}
            title={t(labelKey)}
            elements={elements}
            entries={factsByElement.map((facts) => facts[labelKey])}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** The spectra, properties and facts of two or three elements. */
export const Comparison = memo(function Comparison({ atomicNumbers }) {
  const { t } = useTranslation();
  const elements = atomicNumbers.map(getElement);
  return (
    <Columns
      start={
        <>
          <StackedSpectra elements={elements} />
          <PropertySection
            title={t('compare.section.atom')}
            properties={ATOM_PROPERTIES}
            elements={elements}
          />
        </>
      }
      end={
        <>
          <PropertySection
            title={t('compare.section.substance')}
            properties={BULK_PROPERTIES}
            elements={elements}
          />
          <FactSection elements={elements} />
        </>
      }
    />
  );
});
