import { formatWhen } from '@lcs/client/format';
import { MAX_ANSWER_LENGTH, pollRoutes, type Poll } from '@lcs/contracts/api/polls';
import { links } from '@lcs/contracts/links';
import type { StaticScreenProps } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { postAnswer, useAnswers, usePoll } from '../../api/polls/polls';
import { POLLS } from '../../api/posts/outdated';
import { withdraw } from '../../api/posts/withdraw';
import { Loaded, usableData } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { Composer } from '../../components/forms/Composer';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ListScreen } from '../../components/list/ListScreen';
import { PostCard, PostSkeleton } from '../../components/list/PostCard';
import { MayPost } from '../../components/post/MayPost';
import { useLeaveDeleted } from '../../components/post/useLeaveDeleted';
import { Ballot } from './Ballot';

function PollCard({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveDeleted();
  const ownership = {
    editLink: links.editPoll(poll.id),
    deleteQuestion: {
      title: t(`polls.deleteTitles.${poll.kind}`),
      message: t(`polls.deleteHelp.${poll.kind}`),
    },
    onDelete: () => withdraw(pollRoutes.remove, poll.id, ...POLLS).then(leave),
  };
  return (
    <PostCard
      targetType="poll"
      post={poll}
      meta={formatWhen(poll.createdAt)}
      ownership={poll.hasVotes ? undefined : ownership}
    >
      <Text variant="heading" selectable>
        {poll.question}
      </Text>
      {poll.kind === 'poll' && <Ballot key={poll.id} poll={poll} />}
    </PostCard>
  );
}

function QuestionPage({ question }: { question: Poll }): ReactNode {
  const { t } = useTranslation();
  const { id, isClosed, visibility } = question;
  const composer = !isClosed && visibility === 'live' && (
    <MayPost>
      <Composer
        draftId={id}
        label={t('polls.writeAnswer')}
        maxLength={MAX_ANSWER_LENGTH}
        onSend={(text) => postAnswer(id, text)}
      />
    </MayPost>
  );
  return (
    <ListScreen
      title={t('polls.question')}
      query={useAnswers(id)}
      header={
        <>
          <PollCard poll={question} />
          <SectionTitle title={t('polls.answers')} />
        </>
      }
      renderItem={(answer) => (
        <PostCard
          targetType="answer"
          post={answer}
          meta={formatWhen(answer.createdAt)}
          ownership={{
            deleteQuestion: { title: t('polls.deleteTitles.answer') },
            onDelete: () => withdraw(pollRoutes.removeAnswer, answer.id, ...POLLS),
          }}
        >
          <Text selectable ink="strong">
            {answer.text}
          </Text>
        </PostCard>
      )}
      empty={{ icon: MessageCircle, title: t('polls.noAnswers'), help: t('polls.noAnswersHelp') }}
      footer={composer}
    />
  );
}

export function PollScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = usePoll(route.params.id);
  const known = usableData(query);
  if (known?.kind === 'question') return <QuestionPage question={known} />;
  return (
    <Screen title={t(known ? 'polls.poll' : 'polls.title')} onRefresh={query.refetch}>
      <Loaded query={query} skeleton={<PostSkeleton />}>
        {(poll) => <PollCard poll={poll} />}
      </Loaded>
    </Screen>
  );
}
