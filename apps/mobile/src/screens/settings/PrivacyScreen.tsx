import { formatDate } from '@lcs/client/format';
import { SIZE } from '@lcs/client/tokens';
import type { DataExport } from '@lcs/contracts/api/privacy';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteAccount,
  downloadExport,
  requestExport,
  useLatestExport,
} from '../../api/privacy/privacy';
import { askPin } from '../../api/security/askPin';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { Loaded } from '../../components/common/Loaded';
import { Bone, Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { toastError } from '../../components/common/toasts';
import { PrivacyFacts } from '../../components/identity/PrivacyFacts';
import { Screen } from '../../components/layout/Screen';

function ExportSteps({ latest }: { latest: DataExport | null }): ReactNode {
  const { t } = useTranslation();
  const download = useMutation({ mutationFn: downloadExport, onError: toastError });
  return (
    <>
      <Banner text={latest?.status === 'processing' && t('settings.exportWorking')} />
      <Banner tone="red" text={latest?.status === 'failed' && t('settings.exportFailed')} />
      {latest?.status === 'ready' && (
        <>
          <Button
            label={t('settings.download')}
            busy={download.isPending}
            onPress={download.mutate}
          />
          <Text variant="caption" centered>
            {t('settings.exportUntil', { date: formatDate(latest.expiresAt) })}
          </Text>
        </>
      )}
      {latest?.status !== 'processing' && (
        <Button
          kind="secondary"
          label={t(latest ? 'settings.requestExportAgain' : 'settings.requestExport')}
          onPress={() => askPin({ title: t('settings.export'), run: requestExport })}
        />
      )}
    </>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const exportQuery = useLatestExport();

  async function askToDelete(): Promise<void> {
    const title = t('settings.delete');
    if (
      !(await confirm({ title, message: t('settings.deleteWarning'), action: title, danger: true }))
    )
      return;
    await askPin({ title, run: deleteAccount });
  }

  return (
    <Screen title={t('settings.privacy')}>
      <PrivacyFacts />
      <Card icon={Download} title={t('settings.export')}>
        <Text>{t('settings.exportText')}</Text>
        <Loaded
          query={exportQuery}
          skeleton={
            <Skeleton>
              <Bone height={SIZE.control} />
            </Skeleton>
          }
        >
          {(reply) => <ExportSteps latest={reply.export} />}
        </Loaded>
      </Card>
      <Card icon={UserRoundX} title={t('settings.delete')}>
        <Text>{t('settings.deleteText')}</Text>
        <Button kind="caution" label={t('settings.delete')} onPress={askToDelete} />
      </Card>
    </Screen>
  );
}
