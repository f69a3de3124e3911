import type { Evidence } from '@lcs/contracts/api/moderation';
import { Eye, EyeOff } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Banner } from '../../components/states';
import { useShortcut } from './useShortcut';

const BLUR_KEY = 'B';

/** Keeps its first URL, since a renewed signature would restart the clip. */
function Player({ url, posterUrl }: { url: string; posterUrl: string | null }): ReactNode {
  const [src] = useState(url);
  return <video src={src} poster={posterUrl ?? undefined} controls autoPlay muted playsInline />;
}

export function FileView({ file, isBlurred }: { file: Evidence; isBlurred: boolean }): ReactNode {
  const { t } = useTranslation();
  const { kind, url, posterUrl, framesUrl } = file;
  if (!url) return <Banner>{t('moderation.processing')}</Banner>;
  if (kind === 'document')
    return (
      <a href={url} target="_blank" rel="noreferrer">
        {t('moderation.openDocument')}
      </a>
    );
  const still = kind === 'photo' ? url : posterUrl;
  const picture = still && <img src={still} alt={t('moderation.preview')} />;
  const revealed =
    kind === 'video' ? (
      <Player url={url} posterUrl={posterUrl} />
    ) : (
      <a href={url} target="_blank" rel="noreferrer">
        {picture}
      </a>
    );
  return (
    <>
      <figure>{isBlurred ? picture : revealed}</figure>
      {framesUrl && (
        <figure className="frames" tabIndex={0}>
          <img src={framesUrl} alt={t('moderation.frames')} />
        </figure>
      )}
    </>
  );
}

interface Props {
  files: Evidence[];
  /** More that the same switch reveals. */
  children?: (isBlurred: boolean) => ReactNode;
}

/** Pictures start blurred and sound off, so that nobody meets the worst of it unprepared. */
export function EvidenceView({ files, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isBlurred, setBlurred] = useState(true);
  const toggle = (): void => setBlurred(!isBlurred);
  useShortcut(BLUR_KEY, toggle);
  // A clip must not play on behind a desk that has closed.
  useEffect(() => () => setBlurred(true), []);
  return (
    <>
      <div className="evidence" data-blurred={isBlurred}>
        {files.map((file) => (
          <FileView key={file.id} file={file} isBlurred={isBlurred} />
        ))}
        {children?.(isBlurred)}
      </div>
      <Button
        kind="secondary"
        icon={isBlurred ? Eye : EyeOff}
        aria-keyshortcuts={BLUR_KEY}
        onClick={toggle}
      >
        {t(isBlurred ? 'moderation.reveal' : 'moderation.blur')}
        <kbd aria-hidden>{BLUR_KEY}</kbd>
      </Button>
    </>
  );
}
