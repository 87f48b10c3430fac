import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { Section } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Lists `examples`, which maps a caption's key under `captionScope` to a text as it is typed. */
export function ExampleList({ examples, captionScope, onSelect }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Section title={t('formula.examples')}>
      <ListCard>
        {Object.entries(examples).map(([name, text]) => {
          const caption = t(`${captionScope}.${name}`);
          return (
            <Touchable
              key={name}
              label={t('formula.exampleLabel', { text, caption })}
              onPress={() => onSelect(text)}
              style={styles.row}
            >
              <View style={styles.texts}>
                <Text preset="bodyStrong">{text}</Text>
                <Text preset="caption" color="textSecondary">
                  {caption}
                </Text>
              </View>
              <Icon name="arrow-forward" size={20} color={theme.accent} />
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
