import { use } from 'react';

import { DATASET_ERROR_TEXT } from '../../../constants/datasetErrorText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { LanguageContext } from '../../hooks/useTranslation';

// Written out because this screen must not read the dataset.
const OXYGEN = { z: 8, symbol: 'O', category: 'nonmetal' };
const HYDROGEN = { z: 1, symbol: 'H', category: 'nonmetal' };
const NOBELIUM = { z: 102, symbol: 'No', category: 'actinide' };

export function DatasetErrorScreen() {
  const { title, message } = DATASET_ERROR_TEXT[use(LanguageContext)];
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState elements={[OXYGEN, HYDROGEN, NOBELIUM]} title={title} message={message} />
    </Screen>
  );
}
