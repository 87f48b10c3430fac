import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { ROUTES } from '../../../../constants/routes';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import {
  formatAbundance,
  formatBranch,
  formatHalfLife,
  formatNuclideName,
  formatNuclideSymbol,
} from '../../../../utils/nuclide/formatNuclide';
import { Bar } from '../../../components/Bar';
import { Icon } from '../../../components/Icon';
import { MISSING_VALUE } from '../../../components/PropertyRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTextScale } from '../../../hooks/useTextScale';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

// In points at the default text size. With less room the row's fields wrap.
const MIN_DECAY_WIDTH = 124;

// A branch that is allowed but has never been observed shows only where no decay has been observed.
function formatDecay(isotope, t, language) {
  if (isotope.halfLifeKind === 'stable' || isotope.branches.length === 0) return null;
  const observedBranches = isotope.branches.filter(({ relation }) => relation !== 'unobserved');
  const branches = observedBranches.length > 0 ? observedBranches : isotope.branches;
  return branches.map((branch) => formatBranch(branch, t, language)).join('\u00A0· ');
}

/** An isotope's half-life, decay and abundance. A press shows it in the nuclide chart. */
export const IsotopeRow = memo(function IsotopeRow({ isotope, category }) {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const textScale = useTextScale();
  const { fill, text, strong } = theme.category[category];
  const { z, massNumber } = isotope;

  const symbol = formatNuclideSymbol(isotope);
  const halfLife =
    formatHalfLife(isotope, t, language) ?? `${MISSING_VALUE} ${t('common.notDetermined')}`;
  const decay = formatDecay(isotope, t, language);
  const abundance = formatAbundance(isotope, t, language);
  const isNatural = abundance !== null;
  // The label repeats the visible text unbroken, so that voice control can match it.
  const labelParts = [formatNuclideName(isotope, t, language), symbol, halfLife, decay, abundance];

  return (
    <Touchable
      label={labelParts.filter((part) => part !== null).join('; ')}
      accessibilityHint={t('detail.isotopes.openChart')}
      onPress={() => navigation.navigate(ROUTES.nuclideChart, { z, massNumber })}
      style={styles.row}
    >
      <View style={styles.fields}>
        <View style={[styles.badge, isNatural && { backgroundColor: fill }]}>
          <Text preset="headline" style={isNatural && { color: text }}>
            {symbol}
          </Text>
        </View>
        <View style={[styles.decay, decay !== null && { flexBasis: MIN_DECAY_WIDTH * textScale }]}>
          <Text preset={isNatural ? 'bodyStrong' : 'body'}>{halfLife}</Text>
          {decay !== null && (
            <Text preset="caption" color="textSecondary">
              {decay}
            </Text>
          )}
        </View>
        {isNatural && (
          <View style={styles.abundance}>
            <Text preset="captionStrong" isTabular style={styles.abundanceText}>
              {abundance}
            </Text>
            <Bar fraction={isotope.abundancePct / 100} color={strong} height={4} />
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color={theme.outline} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  badge: {
    minWidth: 68,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.md,
    backgroundColor: theme.background,
  },
  decay: { flexGrow: 1, flexShrink: 1 },
  abundance: { minWidth: 72, marginLeft: 'auto', gap: SPACING.xs },
  abundanceText: { textAlign: 'right' },
}));
