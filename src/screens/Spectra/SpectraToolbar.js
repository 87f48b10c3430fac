import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { getElement } from '../../../utils/dataset/elements';
import { Button } from '../../components/Button';
import { ElementTile } from '../../components/ElementTile';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';

const MODES = ['emission', 'absorption'];
const TILE_SIZE = 38;
const TILE_INSET = 5;

function ElementSelector({ z, onOpenPicker, onRemove }) {
  const styles = useStyles();
  const theme = useTheme();
  const { t, language } = useTranslation();
  const element = getElement(z);
  const name = element.names[language];
  return (
    <View style={styles.selector}>
      <ElementTile element={element} size={TILE_SIZE} style={styles.tile} />
      <Touchable
        label={t('spectra.changeElement', { name })}
        onPress={onOpenPicker}
        style={[styles.selectorButton, onRemove && styles.removableSelectorButton]}
      >
        <Text preset="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color={theme.accent} />
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close"
          color={theme.textSecondary}
          label={t('spectra.removeElement', { name })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

/** Chooses the elements and the mode. `onOpenPicker(index)` names the element to set, 0 or 1. */
export function SpectraToolbar({
  atomicNumbers,
  mode,
  onModeChange,
  onOpenPicker,
  onRemoveSecondElement,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [firstZ, secondZ] = atomicNumbers;
  return (
    <View style={styles.toolbar}>
      <ElementSelector z={firstZ} onOpenPicker={() => onOpenPicker(0)} />
      {secondZ ? (
        <ElementSelector
          z={secondZ}
          onOpenPicker={() => onOpenPicker(1)}
          onRemove={onRemoveSecondElement}
        />
      ) : (
        <Button
          variant="secondary"
          icon="add"
          title={t('spectra.compare')}
          onPress={() => onOpenPicker(1)}
          style={styles.compareButton}
        />
      )}
      <SegmentedControl
        label={t('spectra.modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`spectra.mode.${value}`) }))}
        value={mode}
        onChange={onModeChange}
        style={styles.modes}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // No child has flexGrow, which on a phone would expand the selector to a whole line.
  selector: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: theme.surface,
  },
  // The tile lies under the button, so that the button's label contains all of its own text.
  tile: { position: 'absolute', left: TILE_INSET },
  selectorButton: {
    minHeight: TILE_SIZE + 2 * TILE_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingLeft: TILE_INSET + TILE_SIZE + SPACING.sm,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  removableSelectorButton: { marginRight: MIN_TARGET_SIZE },
  removeButton: { position: 'absolute', right: 0 },
  name: { flexShrink: 1 },
  compareButton: { flexGrow: 1 },
  modes: { flexGrow: 1, minWidth: 240, maxWidth: '100%', alignContent: 'stretch' },
}));
