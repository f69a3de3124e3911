import { metaLine } from '@lcs/client/format';
import { MAX_APPEAL_LENGTH, reportRoutes } from '@lcs/contracts/api/reports';
import { APPEAL_DAYS } from '@lcs/contracts/rules/moderation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import {
  refreshDecisions,
  sendAppeal,
  useMyDecisions,
  useMyStanding,
  type MyStanding,
} from '../../api/moderation/decisions';
import { Loaded } from '../../components/common/Loaded';
import { Sheet } from '../../components/common/Sheet';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { DecisionCard } from './DecisionCard';
import { StandingCard } from './StandingCard';

function AppealForm({ decisionId, onSent }: { decisionId: string; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm(`appeal:${decisionId}`, {
    schema: reportRoutes.appeal.body,
    initial: { text: '' },
    async onSubmit({ text }) {
      await sendAppeal(decisionId, text);
      toast.success(t('moderation.appealSent'));
      onSent();
    },
  });
  return (
    <>
      <TextField
        multiline
        maxLength={MAX_APPEAL_LENGTH}
        label={t('moderation.appealWhy')}
        hint={t('moderation.appealHint')}
        {...form.field('text')}
      />
      <SubmitButton form={form} label={t('moderation.sendAppeal')} />
    </>
  );
}

function InReview({ items }: { items: MyStanding['inReview'] }): ReactNode {
  const { t } = useTranslation();
  return items.map(({ id, targetType, text }) => {
    const kind = t(`moderation.targets.${targetType}`);
    return (
      <RowCard
        key={id}
        icon={EyeOff}
        tone="purple"
        title={text || kind}
        meta={metaLine(text && kind, t('moderation.waitsForReview'))}
      />
    );
  });
}

function MyRecord(): ReactNode {
  const query = useMyStanding();
  // With a cached record, the list's own strip says that it is old.
  if (!query.data)
    return (
      <Loaded query={query} skeleton={<RowsSkeleton count={1} />}>
        {() => null}
      </Loaded>
    );
  return (
    <>
      <StandingCard standing={query.data} />
      <InReview items={query.data.inReview} />
    </>
  );
}

export function ContentDecisionsScreen(): ReactNode {
  const { t } = useTranslation();
  const decisions = useMyDecisions();
  const [appeal, setAppeal] = useState({ decisionId: '', isOpen: false });
  const close = (): void => setAppeal((current) => ({ ...current, isOpen: false }));
  return (
    <>
      <ListScreen
        title={t('moderation.decisions')}
        query={decisions}
        onRefresh={refreshDecisions}
        header={decisions.data && <MyRecord />}
        momentOf={(made) => made.createdAt}
        renderItem={(made) => (
          <DecisionCard
            made={made}
            onAppeal={() => setAppeal({ decisionId: made.id, isOpen: true })}
          />
        )}
        empty={{
          icon: Scale,
          title: t('moderation.noDecisions'),
          help: t('moderation.noDecisionsHelp', { days: APPEAL_DAYS }),
        }}
      />
      <Sheet visible={appeal.isOpen} onClose={close} title={t('moderation.appeal')}>
        <AppealForm key={appeal.decisionId} decisionId={appeal.decisionId} onSent={close} />
      </Sheet>
    </>
  );
}
