import { metaLine, personName } from '@lcs/client/format';
import { useSearch } from '@lcs/client/useSearch';
import type { Poll, PollKind } from '@lcs/contracts/api/polls';
import { links } from '@lcs/contracts/links';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Vote from 'lucide-react-native/icons/vote';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolls } from '../../api/polls/polls';
import { FilterChips } from '../../components/common/Chips';
import { Pill, StatusTag } from '../../components/common/Pill';
import { SearchBox } from '../../components/forms/TextField';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useNoMatches } from '../../components/post/useNoMatches';
import { useOpenLink } from '../../hooks/useOpenLink';
import { tallyOf } from './polls.model';

function PollState({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  if (poll.visibility !== 'live') return <StatusTag status={poll.visibility} />;
  if (poll.isClosed) return <StatusTag status="closed" />;
  if (poll.myVote !== null) return <Pill tone="green" label={t('polls.voted')} />;
  return poll.kind === 'poll' && <StatusTag status="open" />;
}

function PollRow({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isQuestion = poll.kind === 'question';
  return (
    <RowCard
      icon={isQuestion ? MessageCircleQuestionMark : Vote}
      tone={isQuestion ? 'blue' : 'accent'}
      title={poll.question}
      titleLines={3}
      meta={metaLine(tallyOf(t, poll), personName(poll.author))}
      metaLines={1}
      trailing={<PollState poll={poll} />}
      onPress={() => openLink(links.poll(poll.id))}
    />
  );
}

export function PollsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const search = useSearch();
  const noMatches = useNoMatches();
  const [view, setView] = useState<PollKind | 'mine'>();
  const add = { label: t('polls.new'), onPress: () => openLink(links.newPoll()) };
  return (
    <ListScreen
      title={t('polls.title')}
      query={usePolls({ ...(view === 'mine' ? { mine: true } : { kind: view }), q: search.q })}
      controls={
        <>
          <SearchBox {...search} label={t('polls.search')} />
          <FilterChips
            value={view}
            onChange={setView}
            options={[
              { value: undefined, label: t('common.all') },
              { value: 'question', label: t('polls.questions') },
              { value: 'poll', label: t('polls.polls') },
              { value: 'mine', label: t('polls.mine') },
            ]}
          />
        </>
      }
      momentOf={(poll) => poll.createdAt}
      renderItem={(poll) => <PollRow poll={poll} />}
      empty={
        search.q
          ? noMatches
          : {
              icon: Vote,
              title: t(view === 'mine' ? 'polls.noneMine' : 'polls.none'),
              help: t('polls.noneHelp'),
              action: add,
            }
      }
      add={add}
    />
  );
}
