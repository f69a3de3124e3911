import { useSchemaForm } from '@lcs/client/form';
import { formatMoney, labelled } from '@lcs/client/format';
import { useIsOnline } from '@lcs/client/queries';
import { shareCount, type Project } from '@lcs/contracts/api/projects';
import { typedCount } from '@lcs/contracts/fields';
import { links } from '@lcs/contracts/links';
import { Refusal } from '@lcs/contracts/refusal';
import { sharesLeft } from '@lcs/contracts/rules/shares';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buyShares } from '../../api/projects/projects';
import { Button } from '../../components/common/Button';
import { Fact } from '../../components/common/Card';
import { Sheet } from '../../components/common/Sheet';
import { toastError } from '../../components/common/toasts';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { OfflineBlock } from '../../components/money/OfflineBlock';
import { SpendingWarnings } from '../../components/money/SpendingWarnings';
import { useOpenLink } from '../../hooks/useOpenLink';
import { shareFigures } from './project.model';

const order = z.object({ shares: typedCount.pipe(shareCount) });

export function SubscribeButton({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const [isOpen, setOpen] = useState(false);
  const left = sharesLeft(project);

  const form = useSchemaForm({
    schema: order,
    initial: { shares: '1' },
    onSubmit({ shares }) {
      if (shares > left) throw new Refusal('not_enough_shares', { sharesLeft: left });
      setOpen(false);
      buyShares(project.id, shares, {
        title: t('projects.buying'),
        amount: shares * project.sharePrice,
        facts: [
          { label: t('projects.project'), value: project.title },
          { label: t('projects.shareCount'), value: shareFigures(shares) },
        ],
      }).then((receiptId) => receiptId && openLink(links.receipt(receiptId)), toastError);
    },
  });
  const total = (order.safeParse(form.values).data?.shares ?? 0) * project.sharePrice;

  return (
    <>
      <Button label={t('projects.subscribe')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('projects.buying')} onClose={() => setOpen(false)}>
        <TextField
          leftToRight
          selectTextOnFocus
          inputMode="numeric"
          label={t('projects.shareCount')}
          hint={labelled(t('projects.sharesLeft'), shareFigures(left))}
          onSubmitEditing={form.submit}
          {...form.field('shares')}
        />
        <Fact label={t('projects.sharePrice')} value={formatMoney(project.sharePrice)} />
        <Fact total label={t('projects.total')} value={formatMoney(total)} />
        <SpendingWarnings amount={total} onLeave={() => setOpen(false)} />
        <OfflineBlock />
        <SubmitButton form={form} label={t('common.continue')} disabled={!isOnline} />
      </Sheet>
    </>
  );
}
