import { useDeferredValue } from 'react';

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

function Credits() {
  const { t } = useTranslation();
  return (
    <Columns
      start={
        <Section title={t('about.elementSources')}>
          <SourceList entries={ELEMENT_SOURCES} />
        </Section>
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
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  // The long lists start below the fold on a phone, so they render after the first frame.
  const shouldShowCredits = useDeferredValue(true, false);
  return (
    <Screen title={t('about.title')}>
      <Columns
        start={
          <>
            <AppIdentity />
            <ListCard>
              <Statement icon="lock-closed-outline" topic="privacy" />
            </ListCard>
          </>
        }
        end={
          <ListCard>
            <Statement icon="library-outline" topic="data" />
            <Statement icon="language-outline" topic="texts" />
          </ListCard>
        }
      />
      {shouldShowCredits && <Credits />}
    </Screen>
  );
}
