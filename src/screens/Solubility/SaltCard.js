import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { typesetEquation } from '../../../utils/equation/typesetEquation';
import { typesetFormula } from '../../../utils/formula/typesetFormula';
import { formatKsp, formatSolubilities, getSaltName } from '../../../utils/solubility/describeSalt';
import { getNetIonicEquation } from '../../../utils/solubility/getNetIonicEquation';
import { ListCard } from '../../components/Card';
import { PropertyRow } from '../../components/PropertyRow';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { ClassGlyph, useClassColors } from './ClassGlyph';

// The formula is large already, and Mg(CH₃COO)₂ must fit a small phone unbroken.
const MAX_FORMULA_SCALE = 1.3;

function SaltHeader({ cell, isTablet }) {
  const { t } = useTranslation();
  const { fill, text } = useClassColors(cell.class);
  return (
    <View accessible style={styles.header}>
      <View style={styles.names}>
        <Text preset={isTablet ? 'largeTitle' : 'title'} maxFontSizeMultiplier={MAX_FORMULA_SCALE}>
          {typesetFormula(cell.formula)}
        </Text>
        <Text preset={isTablet ? 'body' : 'caption'} color="textSecondary">
          {getSaltName(cell, t)}
        </Text>
      </View>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <ClassGlyph solubilityClass={cell.class} size={14} />
        <Text preset="label" style={[styles.names, { color: text }]}>
          {t(`solubility.class.${cell.class}`)}
        </Text>
      </View>
    </View>
  );
}

function KspRow({ cell }) {
  const { t, language } = useTranslation();
  const ksp = formatKsp(cell, language);
  const label = t('solubility.ksp');
  if (ksp === null && cell.class === 'soluble') {
    return (
      <PropertyRow
        label={label}
        value={t('solubility.class.soluble')}
        note={t('solubility.noKsp')}
      />
    );
  }
  return <PropertyRow label={label} value={ksp} />;
}

function EquationRow({ equation, isTablet }) {
  const { t } = useTranslation();
  const startsFromSolid = equation.reactants[0].state === 's';
  return (
    <View accessible style={styles.block}>
      <Text preset="caption" color="textSecondary">
        {t(startsFromSolid ? 'solubility.reaction' : 'solubility.netIonicEquation')}
      </Text>
      <Text preset={isTablet ? 'headline' : 'bodyStrong'}>{typesetEquation(equation)}</Text>
    </View>
  );
}

/** Everything known about the salt of `cell`, with its sources. */
export function SaltCard({ cell, ...props }) {
  const { t, language } = useTranslation();
  const { isTablet } = useWindowClass();
  const equation = getNetIonicEquation(cell);
  const [solubility, secondSolubility] = formatSolubilities(cell, t, language);
  return (
    <ListCard testID="salt-card" {...props}>
      <SaltHeader cell={cell} isTablet={isTablet} />
      {cell.class !== 'reacts' && <KspRow cell={cell} />}
      {equation && <EquationRow equation={equation} isTablet={isTablet} />}
      {solubility && (
        <PropertyRow
          label={t('solubility.solubility')}
          value={solubility}
          note={secondSolubility}
        />
      )}
      <View style={styles.block}>
        {cell.note && <Text style={styles.note}>{t(`solubility.note.${cell.note}`)}</Text>}
        {cell.kspSource && (
          <Text preset="caption" color="textSecondary">
            {t(`solubility.kspSource.${cell.kspSource}`)}
          </Text>
        )}
        <Text preset="caption" color="textSecondary">
          {t(`solubility.classBasis.${cell.classBasis}`)}
        </Text>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  names: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  block: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  note: { marginBottom: SPACING.xs },
});
