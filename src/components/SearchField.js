import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** The field that searches elements, with a button that clears it. */
export function SearchField({ value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const { textSecondary } = useTheme();
  return (
    <TextField
      role="searchbox"
      label={t('common.searchElements')}
      placeholder={t('common.searchPlaceholder')}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search-outline" size={20} color={textSecondary} style={styles.icon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color={textSecondary}
            label={t('common.clearText')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
});
