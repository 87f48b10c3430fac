import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { ClassGlyph, useClassColors } from './ClassGlyph';

/** A miniature cell of `solubilityClass`, with the name of the class in the text `preset`. */
export function ClassKey({ solubilityClass, glyphSize, preset }) {
  const { t } = useTranslation();
  const { fill } = useClassColors(solubilityClass);
  const cellStyle = {
    padding: glyphSize / 4,
    borderRadius: glyphSize / 2.5,
    backgroundColor: fill,
  };
  return (
    <View style={[styles.key, { gap: glyphSize / 3 }]}>
      <View style={cellStyle}>
        <ClassGlyph solubilityClass={solubilityClass} size={glyphSize} />
      </View>
      <Text preset={preset} style={styles.name}>
        {t(`solubility.class.${solubilityClass}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
