import { formatDuration } from '@lcs/client/format';
import { MAX_TRIMMED_MS, MIN_TRIMMED_MS, type VideoTrim } from '@lcs/contracts/api/uploads';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVideoDraft } from '../../api/upload/draft';
import { Banner } from '../../components/common/Banner';
import { radioChips } from '../../components/common/Chips';
import { Text } from '../../components/common/Text';
import { Row, Stack } from '../../components/layout/Stack';
import { Filmstrip, type Handle } from '../../components/media/Filmstrip';
import { usePreview, VideoPreview } from '../../components/media/VideoPreview';
import { coverWithin, keptPart, moveEnd } from './cut.model';

const TOOLS = ['trim', 'cover'] as const;

const clock = (ms: number): string => formatDuration(ms / SECOND_MS);

/** The draft's preview, with the strip that trims it and chooses its cover. */
export function VideoEditor({ uri, lengthMs }: { uri: string; lengthMs: number }): ReactNode {
  const { t } = useTranslation();
  const { cut } = useVideoDraft();
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('trim');
  const preview = usePreview(uri, lengthMs);
  const { player } = preview;
  const kept = keptPart(lengthMs, cut);
  const coverMs = coverWithin(kept, cut?.coverMs);
  const canCut = lengthMs > MIN_TRIMMED_MS;

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  // The preview plays what will be posted.
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!canCut || !player.playing) return;
    const ms = currentTime * SECOND_MS;
    if (ms > kept.endMs) preview.show(kept.startMs);
    else if (ms < kept.startMs - SECOND_MS) player.seekBy((kept.startMs - ms) / SECOND_MS);
  });

  const endHandle = (end: keyof VideoTrim, side: Handle['side']): Handle => ({
    label: t(`upload.cut.${end}`),
    atMs: kept[end],
    side,
    onMove(ms) {
      const trim = moveEnd(kept, end, ms);
      useVideoDraft.setState({ cut: { ...cut, trim } });
      preview.show(trim[end]);
    },
  });
  const coverHandle: Handle = {
    label: t('upload.cut.cover'),
    atMs: coverMs,
    side: 'on',
    onMove(ms) {
      useVideoDraft.setState({ cut: { ...cut, coverMs: coverWithin(kept, ms) } });
      preview.show(coverWithin(kept, ms));
    },
  };
  const summary =
    tool === 'trim'
      ? t('upload.cut.keeps', {
          start: clock(kept.startMs),
          end: clock(kept.endMs),
          length: clock(kept.endMs - kept.startMs),
        })
      : cut?.coverMs === undefined
        ? t('upload.cut.coverHelp')
        : t('upload.cut.coverAt', { time: clock(coverMs) });

  return (
    <>
      <VideoPreview preview={preview} />
      <Banner text={lengthMs > MAX_TRIMMED_MS && t('upload.cut.tooLong')} />
      {canCut && (
        <Stack gap="xs">
          <Row role="radiogroup" aria-label={t('upload.cut.title')}>
            {radioChips({
              options: TOOLS.map((value) => ({ value, label: t(`upload.cut.${value}`) })),
              value: tool,
              onChange(next) {
                setTool(next);
                preview.show(next === 'cover' ? coverMs : kept.startMs);
              },
            })}
          </Row>
          <Filmstrip
            frames={preview.frames}
            lengthMs={lengthMs}
            kept={kept}
            handles={
              tool === 'trim'
                ? [endHandle('startMs', 'before'), endHandle('endMs', 'after')]
                : [coverHandle]
            }
          />
          <Text variant="caption">{summary}</Text>
        </Stack>
      )}
    </>
  );
}
