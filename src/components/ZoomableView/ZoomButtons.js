import { View } from 'react-native';

import { RADIUS } from '../../../constants/spacing';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../IconButton';

const ZOOM_STEP = 1.8;

/** The −, fit and + buttons of a `zoom`. */
export function ZoomButtons({ zoom, isVertical = false, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { scale } = zoom.camera;
  return (
    <View style={[styles.group, !isVertical && styles.row, style]}>
      <IconButton
        icon="remove"
        label={t('common.zoomOut')}
        isDisabled={scale <= 1}
        onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton icon="scan-outline" size={20} label={t('common.zoomToFit')} onPress={zoom.fit} />
      <IconButton
        icon="add"
        label={t('common.zoomIn')}
        isDisabled={scale >= zoom.bounds.maxScale}
        onPress={() => zoom.zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  group: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.separator,
    backgroundColor: theme.surface,
  },
  row: { flexDirection: 'row' },
}));
