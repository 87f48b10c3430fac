import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Asks before a destructive action. Mount it to show it. */
export function ConfirmDialog({ title, message, confirmTitle, cancelTitle, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Dialog label={title} onDismiss={onCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} preset="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            title={cancelTitle ?? t('common.cancel')}
            onPress={onCancel}
            style={styles.action}
          />
          <Button variant="danger" title={confirmTitle} onPress={onConfirm} style={styles.action} />
        </View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.lg },
  action: { flexGrow: 1, maxWidth: '100%' },
});
