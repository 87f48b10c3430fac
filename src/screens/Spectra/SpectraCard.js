import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { LineStepper } from './LineStepper';
import { SpectrumPlot } from './SpectrumPlot';

// The share of the window's height that the bands take together.
const PORTRAIT_HEIGHT_FRACTION = 0.24;
const LANDSCAPE_HEIGHT_FRACTION = 0.36;

/** The stacked spectra of `atomicNumbers`, and the selected line under them. */
export function SpectraCard({ atomicNumbers, isAbsorption, selection, onSelectLine }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isLandscape } = useWindowClass();
  const heightFraction = isLandscape ? LANDSCAPE_HEIGHT_FRACTION : PORTRAIT_HEIGHT_FRACTION;
  return (
    <Card style={styles.card}>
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
