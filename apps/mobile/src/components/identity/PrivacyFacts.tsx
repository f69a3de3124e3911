import Database from 'lucide-react-native/icons/database';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** What is held and who else gets it, the same signed in or out. */
export function PrivacyFacts(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card icon={Database} title={t('settings.held')}>
        <Text>{t('settings.heldText')}</Text>
      </Card>
      <Card icon={Share2} title={t('settings.shared')}>
        <Text>{t('settings.sharedText')}</Text>
      </Card>
    </>
  );
}
