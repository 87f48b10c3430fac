import { StyleSheet } from 'react-native';

import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../../constants/languages';
import { SPACING } from '../../../constants/spacing';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useSetting } from './useSetting';

function LanguageRow({ language, isSelected, onPress }) {
  const theme = useTheme();
  return (
    <Touchable
      role="radio"
      label={LANGUAGE_ENDONYMS[language]}
      accessibilityLanguage={language}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Text lang={language} preset={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {LANGUAGE_ENDONYMS[language]}
      </Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? theme.accent : theme.outline}
      />
    </Touchable>
  );
}

/** The languages, each named in itself. */
export function LanguageList() {
  const { t } = useTranslation();
  const [selectedLanguage, setLanguage] = useSetting('language');
  return (
    <ListCard role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <LanguageRow
          key={language}
          language={language}
          isSelected={language === selectedLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
});
