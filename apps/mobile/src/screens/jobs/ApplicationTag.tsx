import type { Application } from '@lcs/contracts/api/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../components/common/Pill';

/** For the applicant. In Arabic, a bare "Sent" looks like a button that says "Send". */
export function ApplicationTag({ status }: Pick<Application, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <StatusTag status={status} label={status === 'sent' ? t('jobs.applied') : undefined} />;
}
