import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { LineStepper } from './LineStepper';
import { SpectrumPlot } from './SpectrumPlot';

// The share of the window's height that the bands take together.
function getHeightFraction({ isLandscape, isShort }) {
  if (!isLandscape) return 0.24;
  return isShort ? 0.3 : 0.42;
}

/** The stacked spectra of `atomicNumbers`, and the selected line under them. */
export function SpectraCard({ atomicNumbers, isAbsorption, selection, onSelectLine }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const heightFraction = getHeightFraction(useWindowClass());
  return (
    <Card testID="spectra-card" style={styles.card}>
      {atomicNumbers.map((z) => (
        <SpectrumPlot
          key={z}
          z={z}
          isAbsorption={isAbsorption}
          hasSymbol={atomicNumbers.length > 1}
          bandHeight={Math.round((height * heightFraction) / atomicNumbers.length)}
          selectedLine={selection.z === z ? selection.line : null}
          onSelectLine={onSelectLine}
        />
      ))}
      {selection.line && <LineStepper selection={selection} onSelectLine={onSelectLine} />}
      {isAbsorption && (
        <Text preset="caption" color="textSecondary" style={styles.note}>
          {t('spectra.absorptionNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  note: { textAlign: 'center' },
});
