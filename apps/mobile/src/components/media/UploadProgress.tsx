import { inLanguage } from '@lcs/client/language';
import { SPACE, type Tone } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import { VIDEO_FAILURE_TEXTS } from '@lcs/contracts/api/uploads';
import { Refusal } from '@lcs/contracts/refusal';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pause from 'lucide-react-native/icons/pause';
import Shrink from 'lucide-react-native/icons/shrink';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  fileToSend,
  findOutgoing,
  updateOutgoing,
  useActivity,
  useOutbox,
} from '../../api/upload/outbox';
import { retryOutgoing } from '../../api/upload/outcome';
import { useLink } from '../../services/network';
import { videoFiles } from '../../services/video/files';
import { Button, IconButton } from '../common/Button';
import { RowGroup } from '../common/Card';
import { confirm } from '../common/confirm';
import { IconSquare, type Glyph } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { toastError } from '../common/toasts';
import { Row, Stack } from '../layout/Stack';
import { megabytes, uploadRows, type UploadRow } from './upload.view';

const LOOKS: Record<UploadRow['step'], { glyph: Glyph; tone: Tone }> = {
  compressing: { glyph: Shrink, tone: 'blue' },
  sending: { glyph: CloudUpload, tone: 'accent' },
  waiting: { glyph: WifiOff, tone: 'amber' },
  needsWifi: { glyph: Wifi, tone: 'amber' },
  paused: { glyph: Pause, tone: 'grey' },
  queued: { glyph: Clock, tone: 'grey' },
  failed: { glyph: CircleAlert, tone: 'red' },
};

/** What the user can do next, or else how far it has got. */
function NextStep({ item, step, fraction }: UploadRow): ReactNode {
  const { t } = useTranslation();
  const choice = (label: string, onPress: () => unknown): ReactNode => (
    <Button compact kind="secondary" label={label} onPress={onPress} style={styles.choice} />
  );
  if (step === 'queued') return null;
  if (step === 'paused')
    return choice(t('upload.resume'), () => updateOutgoing(item.id, { isPaused: false }));
  if (step === 'needsWifi')
    return choice(t('upload.sendNow'), () => updateOutgoing(item.id, { allowsCellular: true }));
  if (step === 'failed')
    return (
      <Row wrap>
        {item.rejection !== 'removed' && choice(t('common.retry'), () => retryOutgoing(item.id))}
        {choice(t('upload.save'), () => videoFiles.offer(item.video.name).catch(toastError))}
      </Row>
    );
  return (
    <ProgressBar label={t(`upload.steps.${step}`)} fraction={fraction} tone={LOOKS[step].tone} />
  );
}

function UploadLine(row: UploadRow): ReactNode {
  const { t } = useTranslation();
  const { item, step, fraction } = row;
  const { id, failure, rejection, details } = item;
  const { bytes } = fileToSend(item);
  const sizes = { sent: megabytes(fraction * bytes), size: megabytes(bytes) };
  const summary = details.caption || t('upload.megabytes', sizes);
  const verdict =
    rejection &&
    (rejection === 'removed' ? t('upload.removed') : inLanguage(VIDEO_FAILURE_TEXTS[rejection]));
  const note = {
    compressing: t('upload.keepOpen', { percent: isolateLtr(`${Math.floor(fraction * 100)}%`) }),
    sending: t('upload.sentOf', sizes),
    waiting: t('upload.willResume'),
    needsWifi: t('upload.isLarge', sizes),
    paused: summary,
    queued: summary,
    failed: failure ? errorText(new Refusal(failure.code, failure.details)) : verdict,
  }[step];

  async function askToCancel(): Promise<void> {
    // At the tap, or it would go public while the user hesitates.
    updateOutgoing(id, { isPaused: true });
    const mayBePosted = findOutgoing(id)?.mediaId && !rejection;
    const isCancelled = await confirm({
      title: t('upload.cancelQuestion'),
      message: t(mayBePosted ? 'upload.withdrawHelp' : 'upload.cancelHelp'),
      action: t('upload.cancel'),
      danger: true,
    });
    updateOutgoing(id, { isCancelled, isPaused: step === 'paused' });
  }

  return (
    <Stack gap="sm" style={styles.line}>
      <Row gap="md">
        <IconSquare {...LOOKS[step]} />
        <Stack gap="none" fill>
          <Text variant="label" aria-live="polite">
            {t(`upload.steps.${step}`)}
          </Text>
          <Text variant="caption" numberOfLines={note === summary ? 1 : undefined}>
            {note}
          </Text>
        </Stack>
        <IconButton bare glyph={X} ink="muted" label={t('upload.cancel')} onPress={askToCancel} />
      </Row>
      <NextStep {...row} />
    </Stack>
  );
}

/** A compact card for the videos that are not posted yet; nothing when there are none. */
export function UploadProgress({ onlyCurrent }: { onlyCurrent?: boolean }): ReactNode {
  const all = uploadRows(useOutbox().items, useActivity(), useLink());
  const rows = onlyCurrent
    ? all.filter(({ step }) => step !== 'failed' && step !== 'queued').slice(0, 1)
    : all;
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <UploadLine key={row.item.id} {...row} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ line: { padding: SPACE.md }, choice: { flexGrow: 1 } });
