import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Filmstrip } from './Filmstrip';
import { usePreview, VideoPreview } from './VideoPreview';

interface Props {
  uri: string;
  lengthMs: number;
  /** The cover's moment, in milliseconds. */
  value: number | null | undefined;
  onChange: (ms: number) => void;
}

/** Chooses the cover of a video that is already posted. */
export function CoverPicker({ uri, lengthMs, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const preview = usePreview(uri, lengthMs);
  function move(ms: number): void {
    preview.show(ms);
    onChange(ms);
  }
  return (
    <>
      <VideoPreview preview={preview} />
      <Filmstrip
        frames={preview.frames}
        lengthMs={lengthMs}
        handles={[{ label: t('upload.cut.cover'), atMs: value ?? 0, side: 'on', onMove: move }]}
      />
    </>
  );
}
