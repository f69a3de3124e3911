import { formatWhen } from '@lcs/client/format';
import { useRecord } from '@lcs/client/queries';
import { copyRoutes, type Original } from '@lcs/contracts/api/copies';
import type { CaseFile } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserLink } from '../../components/people';
import { Pill } from '../../components/Pill';
import { Banner, Loaded } from '../../components/states';
import { Written } from '../../components/text';
import { EvidenceView, FileView } from './EvidenceView';
import './Copies.css';

function Removal({ original }: { original: Original }): ReactNode {
  const { t } = useTranslation();
  const { author, removal, isRemoved } = original;
  return (
    <>
      <div className="row">
        {author && <UserLink person={author} />}
        {!isRemoved && <Pill tone="green">{t('copies.restored')}</Pill>}
      </div>
      {removal && (
        <>
          <small>{t('copies.removedWhen', { when: formatWhen(removal.createdAt) })}</small>
          <Written>{removal.reason}</Written>
        </>
      )}
    </>
  );
}

/** A video beside the removed ones that it looks like. One switch reveals them all. */
export function VideoEvidence({ file }: { file: CaseFile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useRecord(copyRoutes.originals, { params: { id: file.targetId } })}>
      {({ originals }) =>
        originals.length === 0 ? (
          <EvidenceView files={file.evidence} />
        ) : (
          <EvidenceView files={[]}>
            {(isBlurred) => (
              <div className="copies">
                <section aria-label={t('copies.posted')}>
                  <h3>{t('copies.posted')}</h3>
                  {file.evidence.map((each) => (
                    <FileView key={each.id} file={each} isBlurred={isBlurred} />
                  ))}
                </section>
                {originals.map((original) => (
                  <section key={original.id} aria-label={t('copies.original')}>
                    <h3>{t('copies.original')}</h3>
                    {original.evidence ? (
                      <FileView file={original.evidence} isBlurred={isBlurred} />
                    ) : (
                      <Banner>{t('copies.gone')}</Banner>
                    )}
                    <Removal original={original} />
                  </section>
                ))}
              </div>
            )}
          </EvidenceView>
        )
      }
    </Loaded>
  );
}
