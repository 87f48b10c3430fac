import { View } from 'react-native';

import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../../../constants/languages';
import { ListCard } from '../../../components/Card';
import { PropertyRow } from '../../../components/PropertyRow';
import { Section } from '../../../components/Section';
import { LanguageContext, useTranslation } from '../../../hooks/useTranslation';

/** The element's name in each of the app's other languages. */
export function OtherNamesSection({ element }) {
  const { t, language } = useTranslation();
  return (
    <Section title={t('detail.history.otherLanguages')}>
      <ListCard>
        {LANGUAGES.filter((other) => other !== language).map((other) => (
          // Text chooses the font for rare Chinese characters by the language in context.
          <LanguageContext key={other} value={other}>
            <View lang={other}>
              <PropertyRow label={LANGUAGE_ENDONYMS[other]} value={element.names[other]} />
            </View>
          </LanguageContext>
        ))}
      </ListCard>
    </Section>
  );
}
