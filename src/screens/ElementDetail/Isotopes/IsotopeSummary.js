import {
  formatAbundance,
  formatHalfLife,
  formatNuclideName,
  formatNuclideSymbol,
} from '../../../../utils/nuclide/formatNuclide';
import { summarizeIsotopes } from '../../../../utils/nuclide/summarizeIsotopes';
import { Card, ListCard } from '../../../components/Card';
import { PropertyRow } from '../../../components/PropertyRow';
import { Section } from '../../../components/Section';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { BarRow } from '../BarRow';
import { FactTiles } from '../FactTiles';
import { Footnote } from '../Footnote';
import { useDetailLayout } from '../useDetailLayout';

const ABUNDANCE_WIDTH = 92;

function AbundanceChart({ isotopes, color }) {
  const { t, language } = useTranslation();
  return (
    <Section title={t('nuclide.abundance')}>
      <Card>
        {isotopes.map((isotope) => {
          const symbol = formatNuclideSymbol(isotope);
          const name = formatNuclideName(isotope, t, language);
          const value = formatAbundance(isotope, t, language);
          return (
            <BarRow
              key={symbol}
              label={t('detail.isotopes.field', { label: name, value })}
              name={symbol}
              value={value}
              valueWidth={ABUNDANCE_WIDTH}
              fraction={isotope.abundancePct / 100}
              color={color}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function LongestLivedList({ isotopes }) {
  const { t, language } = useTranslation();
  return (
    <Section title={t('detail.isotopes.longestLived')}>
      <ListCard>
        {isotopes.map((isotope) => (
          <PropertyRow
            key={isotope.massNumber}
            label={formatNuclideName(isotope, t, language)}
            value={formatHalfLife(isotope, t, language)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

/** The isotope counts, the natural isotopes and, without any or on a tablet, the longest-lived. */
export function IsotopeSummary({ element }) {
  const { t } = useTranslation();
  const { hasTwoColumns } = useDetailLayout();
  const { strong } = useTheme().category[element.category];
  const { knownCount, stableCount, natural, longestLived } = summarizeIsotopes(element.z);
  const hasNatural = natural.length > 0;
  const facts = [
    { label: t('detail.isotopes.knownCount'), value: knownCount },
    { label: t('detail.isotopes.stableCount'), value: stableCount },
    { label: t('detail.isotopes.naturalCount'), value: natural.length },
  ];
  return (
    <>
      <FactTiles facts={facts} />
      {hasNatural ? (
        <AbundanceChart isotopes={natural} color={strong} />
      ) : (
        <Footnote>{t('detail.isotopes.noAbundance')}</Footnote>
      )}
      {(!hasNatural || hasTwoColumns) && <LongestLivedList isotopes={longestLived} />}
    </>
  );
}
