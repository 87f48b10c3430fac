import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import {
  MOLAR_MASS_UNIT,
  formatMassPercent,
  formatMassValue,
} from '../../../utils/formula/formatMass';
import { getCompositionColor } from '../../../utils/formula/getCompositionColor';
import { ElementTable } from '../../components/FormulaResult/ElementTable';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const PERCENT_COLUMN_INDEX = 2;

/** The composition bar and the table for the `rows` of a `calculateMolarMass` result. */
export function Breakdown({ rows }) {
  const { t, language } = useTranslation();
  const { isDark } = useTheme();

  const tableRows = rows.map((row, index) => {
    const name = getElement(row.z).names[language];
    const mass = formatMassValue(row.mass, language);
    const percent = formatMassPercent(row.massPct, language);
    return {
      name,
      label: t('molarMass.rowLabel', { name, atomCount: row.count, mass, percent }),
      values: [String(row.count), mass, percent],
      leading: (
        <>
          <Swatch fill={getCompositionColor(index, isDark)} size={10} />
          <Text preset="bodyStrong">{row.symbol}</Text>
        </>
      ),
    };
  });

  return (
    <>
      <View accessible role="img" aria-label={t('molarMass.barLabel')} style={styles.bar}>
        {rows.map(({ z, massPct }, index) => (
          <View
            key={z}
            style={[
              styles.segment,
              { flexGrow: massPct, backgroundColor: getCompositionColor(index, isDark) },
            ]}
          />
        ))}
      </View>
      <ElementTable
        columnTitles={[t('molarMass.countColumn'), MOLAR_MASS_UNIT, t('molarMass.percentColumn')]}
        rows={tableRows}
        strongColumnIndexes={[PERCENT_COLUMN_INDEX]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.pill },
  segment: { minWidth: 2 },
});
