import Constants from 'expo-constants';
import { Image, View } from 'react-native';

import appIcon from '../../../assets/icons/about.png';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const APP_NAME = 'Lantha';
const ICON_SIZE = 76;

/** The app's icon, name and version, and what the name means. */
export function AppIdentity() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { version } = Constants.expoConfig;
  return (
    <Card>
      <View style={styles.row}>
        <Image aria-hidden alt="" source={appIcon} style={styles.icon} />
        <View>
          <Text preset="largeTitle">{APP_NAME}</Text>
          <Text color="textSecondary">{t('about.version', { version })}</Text>
        </View>
      </View>
      <Text>{t('about.nameMeaning')}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.separator,
  },
}));
