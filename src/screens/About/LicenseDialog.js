import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Separator } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';

/** Joins the hard-wrapped lines of each paragraph, so that it wraps at the dialog's width. */
function splitParagraphs(text) {
  return text.split('\n\n').map((paragraph) => paragraph.replace(/\s+/g, ' '));
}

/** The full `text` of a licence. Mount it to show it. */
export function LicenseDialog({ title, text, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Dialog label={title} onDismiss={onDismiss} style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} preset="headline" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" size={26} label={t('common.close')} onPress={onDismiss} />
      </View>
      <Separator />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {splitParagraphs(text).map((paragraph) => (
          <Text key={paragraph} lang="en" accessibilityLanguage="en" preset="caption">
            {paragraph}
          </Text>
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 560 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
