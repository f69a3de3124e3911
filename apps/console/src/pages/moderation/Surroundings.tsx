import { formatWhen, metaLine } from '@lcs/client/format';
import type { CaseFile, ContextLine } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserLink } from '../../components/people';
import { Written } from '../../components/text';
import { EvidenceView } from './EvidenceView';

function Line({ line }: { line: ContextLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <li aria-current={line.isSubject}>
      <small className="row">
        <UserLink person={line.author} />
        {metaLine(
          formatWhen(line.createdAt),
          line.isSubject && t('moderation.around.subject'),
          line.hasImage && t('moderation.around.image'),
          line.isGone && t('moderation.around.gone'),
        )}
      </small>
      {line.text && <blockquote dir="auto">{line.text}</blockquote>}
    </li>
  );
}

/** A comment's video and thread, or the lines before a message. */
export function Surroundings({ video, lines }: NonNullable<CaseFile['surroundings']>): ReactNode {
  const { t } = useTranslation();
  return (
    <section className="card stack">
      <h2>{t(video ? 'moderation.around.video' : 'moderation.around.chat')}</h2>
      {(!video || lines.length > 1) && (
        <ol className="lines">
          {lines.map((line, index) => (
            <Line key={index} line={line} />
          ))}
        </ol>
      )}
      {video ? (
        <>
          <div>
            <Written tone="strong">{video.caption}</Written>
            <UserLink person={video.author} />
          </div>
          {video.evidence.length > 0 && <EvidenceView files={video.evidence} />}
        </>
      ) : (
        <small>{t('moderation.around.noMore')}</small>
      )}
    </section>
  );
}
