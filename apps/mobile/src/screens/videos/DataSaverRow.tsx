import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setSavingData, useBytesToday, useIsSavingData } from '../../api/videos/dataSaver';
import { SwitchRow } from '../../components/list/ListRow';
import { megabytes } from '../../components/media/upload.view';

/** The saver as it stands on the link in use, with today's use. */
export function DataSaverRow(): ReactNode {
  const { t } = useTranslation();
  const bytes = useBytesToday();
  return (
    <SwitchRow
      icon={Gauge}
      tone="teal"
      title={t('videos.dataSaver')}
      meta={t('videos.dataToday', { size: bytes > 0 ? megabytes(bytes) : 0 })}
      value={useIsSavingData()}
      onChange={setSavingData}
    />
  );
}
