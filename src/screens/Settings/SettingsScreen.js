import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { ROUTES } from '../../../constants/routes';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { LanguageList } from './LanguageList';
import { ResetRow } from './ResetRow';
import { SegmentedSetting } from './SegmentedSetting';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen isTab title={t('tabs.settings')} scrollRef={scrollRef}>
      <Columns
        start={
          <>
            <Section title={t('settings.language')}>
              <LanguageList />
            </Section>
            <Section title={t('settings.theme.title')}>
              <ThemePicker />
            </Section>
          </>
        }
        end={
          <>
            <SegmentedSetting name="reducedMotion" />
            <SegmentedSetting name="defaultView" />
            <ListCard>
              <ActionRow
                icon="information-circle-outline"
                title={t('about.title')}
                onPress={() => navigation.navigate(ROUTES.about)}
              />
            </ListCard>
            <ListCard>
              <ResetRow />
            </ListCard>
          </>
        }
      />
    </Screen>
  );
}
