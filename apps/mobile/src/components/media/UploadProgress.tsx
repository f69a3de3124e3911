import { SPACE, type Tone } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import { Refusal } from '@lcs/contracts/refusal';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Shrink from 'lucide-react-native/icons/shrink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  cancelOutgoing,
  isWaiting,
  retryOutgoing,
  useActivity,
  useOutbox,
} from '../../api/upload/outbox';
import { Button, IconButton } from '../common/Button';
import { RowGroup } from '../common/Card';
import { confirm } from '../common/confirm';
import { IconSquare, type Glyph } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Row, Stack } from '../layout/Stack';
import { megabytes, uploadRows, type UploadRow } from './upload.view';

const LOOKS: Record<UploadRow['step'], { glyph: Glyph; tone: Tone }> = {
  compressing: { glyph: Shrink, tone: 'blue' },
  sending: { glyph: CloudUpload, tone: 'accent' },
  waiting: { glyph: WifiOff, tone: 'amber' },
  queued: { glyph: Clock, tone: 'grey' },
  failed: { glyph: CircleAlert, tone: 'red' },
};

function UploadLine({ item, step, fraction }: UploadRow): ReactNode {
  const { t } = useTranslation();
  const { video, failure, details } = item;
  const title = t(`upload.steps.${step}`);
  const percent = isolateLtr(`${Math.floor(fraction * 100)}%`);
  const sizes = { sent: megabytes(fraction * video.bytes), size: megabytes(video.bytes) };
  const note = {
    compressing: percent,
    sending: t('upload.sentOf', sizes),
    waiting: t('upload.willResume'),
    queued: details.caption || t('upload.megabytes', sizes),
    failed: failure && errorText(new Refusal(failure.code, failure.details)),
  }[step];

  async function askToCancel(): Promise<void> {
    const message = t(item.mediaId ? 'upload.withdrawHelp' : 'upload.cancelHelp');
    const question = { title: t('upload.cancelQuestion'), message };
    if (await confirm({ ...question, action: t('upload.cancel'), danger: true }))
      cancelOutgoing(item.id);
  }

  return (
    <Stack gap="sm" style={styles.line}>
      <Row gap="md">
        <IconSquare {...LOOKS[step]} />
        <Stack gap="none" fill>
          <Text variant="label" aria-live="polite">
            {title}
          </Text>
          <Text variant="caption" numberOfLines={step === 'queued' ? 1 : undefined}>
            {note}
          </Text>
        </Stack>
        <IconButton bare glyph={X} ink="muted" label={t('upload.cancel')} onPress={askToCancel} />
      </Row>
      {step === 'failed' ? (
        <Button
          compact
          kind="secondary"
          label={t('common.retry')}
          onPress={() => retryOutgoing(item)}
        />
      ) : (
        step !== 'queued' && (
          <ProgressBar label={title} fraction={fraction} tone={LOOKS[step].tone} />
        )
      )}
    </Stack>
  );
}

/** A compact card for the uploads in flight; nothing when there are none. */
export function UploadProgress({ onlyCurrent }: { onlyCurrent?: boolean }): ReactNode {
  const { items } = useOutbox();
  const rows = uploadRows(onlyCurrent ? items.filter(isWaiting).slice(0, 1) : items, useActivity());
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <UploadLine key={row.item.id} {...row} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ line: { padding: SPACE.md } });
