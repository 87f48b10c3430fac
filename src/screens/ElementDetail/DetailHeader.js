import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/spacing';
import { IconButton } from '../../components/IconButton';
import { BackButton } from '../../components/ScreenHeader';
import { Spectrum } from '../../components/Spectrum';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { ElementIdentity } from './ElementIdentity';
import { FavouriteButton } from './FavouriteButton';
import { useDetailLayout } from './useDetailLayout';

const SIDE_HEADER_WIDTH = 220;

/** The element's identity and spectrum on its category's colour. `children` go at the bottom. */
export function DetailHeader({ element, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { fill, text } = useTheme().category[element.category];
  const { hasSideHeader, hasCompactHeader, hasTwoColumns } = useDetailLayout();

  const frameStyle = {
    backgroundColor: fill,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    ...(hasSideHeader
      ? { width: SIDE_HEADER_WIDTH + insets.left }
      : { paddingRight: insets.right }),
  };

  return (
    <View style={frameStyle}>
      <View style={styles.toolbar}>
        <BackButton color={text} />
        <IconButton
          icon="git-compare-outline"
          color={text}
          label={t('detail.compare')}
          onPress={() => navigation.navigate(ROUTES.compare, { z: element.z })}
          style={styles.firstAction}
        />
        <FavouriteButton key={element.z} z={element.z} color={text} />
      </View>
      <View
        style={[
          styles.content,
          hasCompactHeader && styles.compactContent,
          hasSideHeader && styles.sideContent,
          hasTwoColumns && styles.wideContent,
        ]}
      >
        <ElementIdentity element={element} style={hasTwoColumns && styles.column} />
        <Spectrum
          z={element.z}
          style={[
            hasCompactHeader && styles.compactSpectrum,
            hasSideHeader && styles.sideSpectrum,
            hasTwoColumns && styles.wideSpectrum,
          ]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  firstAction: { marginLeft: 'auto' },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  compactContent: { gap: SPACING.xs, paddingBottom: SPACING.md },
  sideContent: { flex: 1, justifyContent: 'space-between', paddingBottom: SPACING.xs },
  wideContent: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg },
  column: { flex: 1 },
  compactSpectrum: { minHeight: 24 },
  sideSpectrum: { flex: 1, maxHeight: 88 },
  wideSpectrum: { flex: 1, minHeight: 72 },
});
