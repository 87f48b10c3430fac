import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/spacing';
import { getSpectralLines } from '../../../utils/dataset/spectralLines';
import { ListCardRow } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslation } from '../../hooks/useTranslation';
import { LineRow } from './LineRow';

const LISTED_BANDS = ['visible', 'ultraviolet', 'infrared'];

const getLineKey = (line) => String(line.wavelengthNm);

function createSections(z) {
  return LISTED_BANDS.map((band) => ({
    key: band,
    data: getSpectralLines(z).filter((line) => line.band === band),
  })).filter(({ data }) => data.length > 0);
}

/** The virtualised lines of the selected element, by band. Other props go to the SectionList. */
export function LineList({ selection, onSelectLine, ...props }) {
  const { t } = useTranslation();
  const sections = useMemo(() => createSections(selection.z), [selection.z]);

  function renderSectionHeader({ section }) {
    const lineCount = (
      <Text preset="caption" color="textSecondary" style={styles.inset}>
        {t('spectra.lineCount', { count: section.data.length })}
      </Text>
    );
    return (
      <Section
        title={t(`spectra.band.${section.key}`)}
        action={lineCount}
        style={styles.sectionHeader}
      />
    );
  }

  function renderItem({ item: line, index, section }) {
    return (
      <ListCardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
        <LineRow
          z={selection.z}
          line={line}
          isSelected={line === selection.line}
          onSelect={onSelectLine}
        />
      </ListCardRow>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Text preset="caption" color="textSecondary" style={styles.inset}>
        {t('spectra.sourceNote')}
      </Text>
    </View>
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={getLineKey}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      ListFooterComponent={sections.length > 0 ? footer : null}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  sectionHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.lg },
  inset: { paddingHorizontal: SPACING.xs },
});
