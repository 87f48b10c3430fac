import { StyleSheet, View } from 'react-native';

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
  const { t } = useTranslation();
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
      <View style={styles.names}>
        <Text lang={language} preset={isSelected ? 'bodyStrong' : 'body'}>
          {LANGUAGE_ENDONYMS[language]}
        </Text>
        {!isSelected && (
          <Text preset="caption" color="textSecondary">
            {t(`settings.languageNames.${language}`)}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? theme.accent : theme.outline}
      />
    </Touchable>
  );
}

/** The languages, each named in itself and in the current language. */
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
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
