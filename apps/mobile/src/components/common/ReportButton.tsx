import type { Target } from '@lcs/contracts/api/reports';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openReport } from '../../api/moderation/reportSheet';
import { IconButton } from './Button';

/** For a top bar's actions. */
export function ReportButton(target: Target): ReactNode {
  const { t } = useTranslation();
  return <IconButton glyph={Flag} label={t('common.report')} onPress={() => openReport(target)} />;
}
