import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import { SHELL_LETTERS } from '../../../../constants/subshells';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { useDetailLayout } from '../useDetailLayout';
import { BohrDiagram } from './BohrDiagram';

const BASE_DIAGRAM_SIZE = 130;
const SIZE_PER_SHELL = 24;
const MAX_LANDSCAPE_DIAGRAM_SIZE = 250;

/** The Bohr diagram with each shell's electron count, and a pause button while it can move. */
export function BohrCard({ element }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const { hasSideHeader } = useDetailLayout();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isPaused, setIsPaused] = useState(false);
  const [areaSize, handleAreaLayout] = useLayoutSize();

  const size = Math.min(
    BASE_DIAGRAM_SIZE + SIZE_PER_SHELL * element.shells.length,
    hasSideHeader ? MAX_LANDSCAPE_DIAGRAM_SIZE : Infinity,
    areaSize?.width ?? Infinity,
  );

  return (
    <Card>
      <View onLayout={handleAreaLayout} style={styles.area}>
        <BohrDiagram
          element={element}
          size={size}
          isRotating={isFocused && !isPaused && !isMotionReduced}
        />
      </View>
      <View aria-hidden style={styles.shells}>
        {element.shells.map((electronCount, index) => (
          <View key={SHELL_LETTERS[index]} style={styles.shell}>
            <Text preset="caption" color="textSecondary">
              {SHELL_LETTERS[index]}
            </Text>
            <Text preset="bodyStrong">{electronCount}</Text>
          </View>
        ))}
      </View>
      {!isMotionReduced && (
        <IconButton
          icon={isPaused ? 'play-circle-outline' : 'pause-circle-outline'}
          size={28}
          color={theme.accent}
          label={t(isPaused ? 'detail.electrons.play' : 'detail.electrons.pause')}
          onPress={() => setIsPaused(!isPaused)}
          style={styles.pauseButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center' },
  shells: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  shell: { minWidth: 36, alignItems: 'center', paddingHorizontal: 6 },
  pauseButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
