import { cityName, labelled, metaLine, personName } from '@lcs/client/format';
import { links } from '@lcs/contracts/links';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoundCreators } from '../../api/videos/creators';
import { Avatar } from '../../components/common/Avatar';
import { RowGroup } from '../../components/common/Card';
import { SectionTitle } from '../../components/layout/headers';
import { ListRow } from '../../components/list/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useCountText } from './useCountText';

/** So many leave the videos beneath them in sight. */
const FIRST_SHOWN = 3;

/** The creators whose names match a search. */
export function FoundCreators({ q }: { q: string }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const countText = useCountText();
  const { data: creators = [], hasNextPage, fetchNextPage } = useFoundCreators(q);
  const [isOpen, setOpen] = useState(false);
  if (creators.length === 0) return null;
  const hasMore = isOpen ? hasNextPage : creators.length > FIRST_SHOWN;
  const more = {
    label: t('common.more'),
    onPress: () => (isOpen ? void fetchNextPage() : setOpen(true)),
  };
  return (
    <>
      <SectionTitle title={t('videos.creators')} action={hasMore ? more : undefined} />
      <RowGroup>
        {(isOpen ? creators : creators.slice(0, FIRST_SHOWN)).map((creator) => (
          <ListRow
            key={creator.id}
            leading={<Avatar name={personName(creator)} photoUrl={creator.photoUrl} />}
            title={personName(creator)}
            meta={metaLine(
              creator.city && cityName(creator.city),
              labelled(t('videos.figures.followers'), countText(creator.followers)),
            )}
            onPress={() => openLink(links.creator(creator.id))}
          />
        ))}
      </RowGroup>
    </>
  );
}
