import { View } from 'react-native';

import { getInstitutes } from '../../../../utils/element/getInstitutes';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useTranslation } from '../../../hooks/useTranslation';

function Field({ label, preset, children }) {
  return (
    <View accessible>
      <Text preset="caption" color="textSecondary">
        {label}
      </Text>
      <Text preset={preset}>{children}</Text>
    </View>
  );
}

/** The year and the discoverer. An element from antiquity has neither. */
export function DiscoveryCard({ element }) {
  const { t } = useTranslation();
  const isAncient = element.discoveryYear < 0;
  return (
    <Card>
      <Field label={t('property.discoveryYear')} preset={isAncient ? 'title' : 'largeTitle'}>
        {isAncient ? t('property.knownSinceAntiquity') : element.discoveryYear}
      </Field>
      {!isAncient && (
        <Field label={t('property.discoverer')} preset="headline">
          {element.discoverer}
        </Field>
      )}
      {getInstitutes(element).map(({ abbreviation, name }) => (
        <Field key={abbreviation} label={abbreviation} preset="body">
          {name}
        </Field>
      ))}
    </Card>
  );
}
