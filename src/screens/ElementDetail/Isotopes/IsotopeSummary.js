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
      <Footnote>{t('detail.isotopes.noAbundance')}</Footnote>
    </Section>
  );
}

/** The isotope counts, then the natural isotopes or, where there are none, the longest-lived. */
export function IsotopeSummary({ element }) {
  const { t } = useTranslation();
  const { strong } = useTheme().category[element.category];
  const { knownCount, stableCount, natural, longestLived } = summarizeIsotopes(element.z);
  const facts = [
    { label: t('detail.isotopes.knownCount'), value: knownCount },
    { label: t('detail.isotopes.stableCount'), value: stableCount },
    { label: t('detail.isotopes.naturalCount'), value: natural.length },
  ];
  return (
    <>
      <FactTiles facts={facts} />
      {natural.length > 0 ? (
        <AbundanceChart isotopes={natural} color={strong} />
      ) : (
        <LongestLivedList isotopes={longestLived} />
      )}
    </>
  );
}
