import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/spacing';
import { formatOxidationState } from '../../../../utils/format/formatProperty';
import { PropertyRow } from '../../../components/PropertyRow';
import { Text } from '../../../components/Text';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';

/** The common oxidation states as the value and, where there are more, all of them as badges. */
export function OxidationStatesRow({ element }) {
  const styles = useStyles();
  const { fill, text } = useTheme().category[element.category];
  const { t, language } = useTranslation();
  const { oxidationStates, commonOxidationStates } = element;

  const mainStates = commonOxidationStates.length > 0 ? commonOxidationStates : oxidationStates;
  const hasOtherStates = oxidationStates.length > mainStates.length;
  const formatState = (state) => formatOxidationState(state, language);

  return (
    <PropertyRow
      label={t('property.oxidationStates')}
      value={mainStates.length > 0 ? mainStates.map(formatState).join(', ') : null}
      note={hasOtherStates ? t('detail.properties.commonNote') : null}
    >
      {hasOtherStates && (
        <View style={styles.badges}>
          {oxidationStates.map((state) => {
            const isCommon = mainStates.includes(state);
            return (
              <View key={state} style={[styles.badge, isCommon && { backgroundColor: fill }]}>
                <Text
                  preset={isCommon ? 'captionStrong' : 'caption'}
                  color="textSecondary"
                  style={isCommon && { color: text }}
                >
                  {formatState(state)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </PropertyRow>
  );
}

const useStyles = createThemedStyles((theme) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  badge: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: theme.surfaceMuted,
  },
}));
