import { ELEMENT_SOURCES, TOOL_SOURCES } from '../../../constants/dataSources';
import { ListCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useTranslation } from '../../hooks/useTranslation';
import { AppIdentity } from './AppIdentity';
import { LicenseList } from './LicenseList';
import { SourceList } from './SourceList';
import { Statement } from './Statement';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <Columns
        start={
          <>
            <AppIdentity />
            <ListCard>
              <Statement
                icon="lock-closed-outline"
                title={t('about.privacy.title')}
                text={t('about.privacy.text')}
              />
              <Statement
                icon="library-outline"
                title={t('about.data.title')}
                text={t('about.data.text')}
              />
              <Statement
                icon="language-outline"
                title={t('about.texts.title')}
                text={t('about.texts.text')}
              />
            </ListCard>
            <Section title={t('about.elementSources')}>
              <SourceList entries={ELEMENT_SOURCES} />
            </Section>
          </>
        }
        end={
          <>
            <Section title={t('about.toolSources')}>
              <SourceList entries={TOOL_SOURCES} />
            </Section>
            <Section title={t('about.licenses')}>
              <LicenseList />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
