import { MIN_POLL_OPTIONS, pollKind, pollRoutes, type PollKind } from '@lcs/contracts/api/polls';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createPoll } from '../../api/polls/polls';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { replaceWith } from '../../utils/stackActions';
import { OptionsField } from './OptionsField';

const BLANK = {
  kind: 'question' as PollKind,
  question: '',
  options: Array<string>(MIN_POLL_OPTIONS).fill(''),
  closesAt: '',
};

// The form keeps a poll's closing time while "question" is chosen, but must not send it.
const schema = z.preprocess(
  (values: typeof BLANK) => (values.kind === 'poll' ? values : { ...values, closesAt: null }),
  pollRoutes.create.body,
);

export function NewPollScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm('poll', {
    schema,
    initial: BLANK,
    async onSubmit(body) {
      const { id } = await createPoll(body);
      navigation.dispatch(replaceWith('Poll', { id }));
    },
  });
  return (
    <Screen
      title={t('polls.new')}
      footer={<SubmitButton form={form} isLong label={t('common.publish')} />}
    >
      <ChoiceField
        label={t('polls.kind')}
        options={pollKind.options.map((value) => ({ value, label: t(`polls.${value}`) }))}
        {...form.field('kind')}
      />
      <TextField label={t('polls.yourQuestion')} multiline {...form.field('question')} />
      {form.values.kind === 'poll' && (
        <>
          <OptionsField {...form.field('options')} />
          <DateField
            label={t('polls.closesAt')}
            mode="datetime"
            min={new Date()}
            {...form.field('closesAt')}
          />
        </>
      )}
    </Screen>
  );
}
