import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { getDisplacement } from '../../../utils/reactivity/getDisplacement';
import { Card } from '../../components/Card';
import { ElementTile } from '../../components/ElementTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';
import { DisplacementResult } from './DisplacementResult';
import { PotentialScale } from './PotentialScale';

function SelectionPrompt({ entry }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const tileSize = isTablet ? 56 : 34;
  const emptyTile = <View style={[styles.emptyTile, { width: tileSize, height: tileSize }]} />;
  const message = t(entry ? `reactivity.selectSecond.${entry.series}` : 'reactivity.selectTwo');
  useAnnouncement(entry && message);
  return (
    <View style={styles.prompt}>
      <View style={styles.tiles}>
        {entry ? <ElementTile element={getElement(entry.z)} size={tileSize} /> : emptyTile}
        {emptyTile}
      </View>
      <Text preset={isTablet ? 'headline' : 'chip'} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Asks for two entries, and then shows which displaces which. Landscape has room for a scale. */
export function DisplacementCard({ selectedEntries, onClear }) {
  const styles = useStyles();
  const { isLandscape } = useWindowClass();
  const [firstEntry, secondEntry] = selectedEntries;
  return (
    <Card testID="displacement-card" style={styles.card}>
      {secondEntry ? (
        <DisplacementResult
          displacement={getDisplacement(firstEntry, secondEntry)}
          onClear={onClear}
        />
      ) : (
        <SelectionPrompt entry={firstEntry} />
      )}
      {isLandscape && <PotentialScale selectedEntries={selectedEntries} />}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { padding: SPACING.md, gap: SPACING.sm, borderWidth: 1.5, borderColor: theme.accent },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  emptyTile: {
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: theme.outline,
  },
  message: { flex: 1 },
}));
