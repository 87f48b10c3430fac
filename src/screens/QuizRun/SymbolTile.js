import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { spellSymbol } from '../../../utils/quiz/spellSymbol';
import { ElementTile } from '../../components/ElementTile';
import { GraphicText } from '../../components/Text';
import { useMotionConfig } from '../../hooks/useMotionConfig';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

function RevealedTile({ element, size }) {
  const motionConfig = useMotionConfig();
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, motionConfig));
  }, [opacity, motionConfig]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <ElementTile element={element} size={size} />
    </Animated.View>
  );
}

/** The symbol alone on a neutral tile. The element's colour and number show once `isRevealed`. */
export function SymbolTile({ element, size, isRevealed }) {
  const theme = useTheme();
  const { t } = useTranslation();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.23,
    backgroundColor: theme.surfaceMuted,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.symbolLabel', { letters: spellSymbol(element.symbol) })}
      testID="quiz-symbol"
      style={[styles.tile, tileStyle]}
    >
      <GraphicText size={size * 0.46} weight="bold" color={theme.text}>
        {element.symbol}
      </GraphicText>
      {isRevealed && <RevealedTile element={element} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
