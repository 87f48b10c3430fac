import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { Card } from '../../components/Card';
import { ElementTile } from '../../components/ElementTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenElement } from '../../hooks/useOpenElement';
import { useTranslation } from '../../hooks/useTranslation';
import { useWindowClass } from '../../hooks/useWindowClass';

/** Named tiles that each open their element's detail. */
export function ElementTiles({ atomicNumbers }) {
  const { language } = useTranslation();
  const { isTablet } = useWindowClass();
  const openElement = useOpenElement();
  return (
    <Card style={styles.card}>
      {atomicNumbers.map(getElement).map((element) => (
        <Touchable
          key={element.z}
          label={`${element.z} ${element.symbol}, ${element.names[language]}`}
          onPress={() => openElement(element.z)}
          style={styles.item}
        >
          <ElementTile element={element} size={isTablet ? 88 : 52} />
          <Text preset="caption">{element.names[language]}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  item: {
    flexGrow: 1,
    minWidth: '33.3%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
