import { formatProperty } from '../../../../utils/format/formatProperty';
import { toSuperscript } from '../../../../utils/format/scripts';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { BarRow } from '../BarRow';

const VALUE_WIDTH = 124;

/** A bar for each ionization energy, named by the ion that it produces. */
export function IonizationChart({ element }) {
  const { t, language } = useTranslation();
  const { strong } = useTheme().category[element.category];
  const maxEnergy = Math.max(...element.ionizationEnergies);
  return (
    <Section title={t('detail.properties.ionization')}>
      <Card>
        {element.ionizationEnergies.map((energy, index) => {
          const charge = index + 1;
          const value = formatProperty('ionizationEnergy', energy, language);
          return (
            <BarRow
              key={charge}
              label={t('detail.properties.ionizationStep', { step: charge, value })}
              name={`→\u00A0${element.symbol}${toSuperscript(charge === 1 ? '+' : `${charge}+`)}`}
              value={value}
              valueWidth={VALUE_WIDTH}
              fraction={energy / maxEnergy}
              color={strong}
            />
          );
        })}
      </Card>
    </Section>
  );
}
