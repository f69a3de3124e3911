import { call } from '@lcs/client/call';
import { MIN_POLL_OPTIONS, pollKind, pollRoutes, type Poll } from '@lcs/contracts/api/polls';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePoll } from '../../api/polls/polls';
import { POLLS } from '../../api/posts/outdated';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { TextField } from '../../components/forms/TextField';
import { EditScreen, PostFormScreen } from '../../components/post/PostFormScreen';
import { usePostForm } from '../../components/post/usePostForm';
import { backTo, replaceWith } from '../../utils/stackActions';
import { OptionsField } from './OptionsField';

// The form keeps a poll's closing time while "question" is chosen, but must not send it.
const schema = z.preprocess(
  (values: Pick<Poll, 'kind'>) =>
    values.kind === 'poll' ? values : { ...values, closesAt: undefined },
  pollRoutes.create.body,
);

function PollForm({ poll }: { poll?: Poll }): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm({
    name: 'poll',
    id: poll?.id,
    schema,
    initial: {
      kind: poll?.kind ?? 'question',
      question: poll?.question ?? '',
      options: poll?.options ?? Array<string>(MIN_POLL_OPTIONS).fill(''),
      closesAt: poll?.closesAt ?? '',
    },
    create: (body) => call(pollRoutes.create, { body }),
    edit: (input) => call(pollRoutes.edit, input),
    outdates: POLLS,
    show: ({ id }) => (poll ? backTo : replaceWith)('Poll', { id }),
  });
  return (
    <PostFormScreen title={t('polls.new')} form={form}>
      {!poll && (
        <ChoiceField
          label={t('polls.kind')}
          options={pollKind.options.map((value) => ({ value, label: t(`polls.${value}`) }))}
          {...form.field('kind')}
        />
      )}
      <TextField label={t('polls.yourQuestion')} multiline {...form.field('question')} />
      {form.values.kind === 'poll' && (
        <>
          <OptionsField {...form.field('options')} />
          <DateField
            label={t('polls.closesAt')}
            hint={t('polls.fixedByVotes')}
            mode="datetime"
            min={new Date()}
            {...form.field('closesAt')}
          />
        </>
      )}
    </PostFormScreen>
  );
}

export function NewPollScreen(): ReactNode {
  return <PollForm />;
}

export function EditPollScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <EditScreen query={usePoll(route.params.id)}>{(poll) => <PollForm poll={poll} />}</EditScreen>
  );
}
