import { useState } from 'react';

import { LICENSE_NOTICES } from '../../../constants/licenses';
import { MIT_TEXT, OFL_TEXT } from '../../../constants/licenseTexts';
import { ActionRow } from '../../components/ActionRow';
import { ListCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { CreditRow } from './CreditRow';
import { LicenseDialog } from './LicenseDialog';

const FULL_LICENSES = [
  { title: 'MIT License', text: MIT_TEXT },
  { title: 'SIL Open Font License 1.1', text: OFL_TEXT },
];

/** Each work's copyright and licence, and the full texts of the licences of what the app ships. */
export function LicenseList() {
  const [shownLicense, setShownLicense] = useState(null);
  return (
    <>
      <ListCard>
        {LICENSE_NOTICES.map(({ name, license, copyrights }) => (
          <CreditRow key={name} title={name} badge={license}>
            <Text preset="caption" color="textSecondary">
              {copyrights.map((copyright) => `© ${copyright}`).join(', ')}
            </Text>
          </CreditRow>
        ))}
      </ListCard>
      <ListCard>
        {FULL_LICENSES.map((license) => (
          <ActionRow
            key={license.title}
            icon="document-text-outline"
            title={license.title}
            onPress={() => setShownLicense(license)}
          />
        ))}
      </ListCard>
      {shownLicense && <LicenseDialog {...shownLicense} onDismiss={() => setShownLicense(null)} />}
    </>
  );
}
