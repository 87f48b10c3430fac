import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { SPACING } from '../../../../constants/spacing';
import { formatElectronConfig } from '../../../../utils/format/formatProperty';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

const BOX_SIDE = 30;
const BOX_PITCH = 33;

/** Returns the arrows of the orbital at `index`: spin up for one electron, and down for a second. */
function createArrowsPath(electronCount, index) {
  const left = index * BOX_PITCH;
  const upArrow = `M${left + 10} 23v-16m-3.5 4l3.5-4 3.5 4`;
  const downArrow = `M${left + 20} 7v16m-3.5-4l3.5 4 3.5-4`;
  return [upArrow, downArrow].slice(0, electronCount).join('');
}

/** A box for each orbital of a subshell of getOuterSubshells, in a category's `colors`. */
export function SubshellBoxes({ subshell, colors }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const { n, letter, electronCount, orbitals } = subshell;
  const label = t('detail.electrons.subshellLabel', {
    subshell: `${n}${letter}`,
    electronCount,
    unpairedCount: orbitals.filter((count) => count === 1).length,
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.subshell}>
      <Svg width={(orbitals.length - 1) * BOX_PITCH + BOX_SIDE} height={BOX_SIDE}>
        {orbitals.map((count, index) => (
          <Rect
            key={index}
            x={index * BOX_PITCH}
            width={BOX_SIDE}
            height={BOX_SIDE}
            rx={6}
            fill={count > 0 ? colors.fill : theme.surfaceMuted}
          />
        ))}
        <Path
          d={orbitals.map(createArrowsPath).join('')}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text preset="label" color="textSecondary">
        {formatElectronConfig(`${n}${letter}${electronCount}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  subshell: { alignItems: 'center', gap: SPACING.xs },
});
