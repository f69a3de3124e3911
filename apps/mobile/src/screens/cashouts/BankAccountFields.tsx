import type { Form } from '@lcs/client/form';
import { metaLine } from '@lcs/client/format';
import { SPACE } from '@lcs/client/tokens';
import type { SavedIban } from '@lcs/contracts/api/cashouts';
import { cleanIban, formatIban } from '@lcs/contracts/rules/iban';
import { amountToTyped } from '@lcs/contracts/rules/money';
import type { NumoCode } from '@lcs/contracts/rules/numo';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForgetIban, useSavedIbans } from '../../api/cashouts/cashouts';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { Chip } from '../../components/common/Chips';
import { confirm } from '../../components/common/confirm';
import { toastError } from '../../components/common/toasts';
import { Field } from '../../components/forms/Field';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Stack';
import { SwitchRow } from '../../components/list/ListRow';
import { maskIban } from './cashOut.model';
import { NumoScan } from './NumoScan';

interface BankAccountValues {
  amount: string;
  iban: string;
  accountName: string;
  saveIban: boolean;
}

function ForgetButton({
  saved,
  onForgotten,
}: {
  saved: SavedIban;
  onForgotten: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const forget = useForgetIban();
  const label = t('funding.cashOut.forgetAccount');
  async function ask(): Promise<void> {
    const message = isolateLtr(formatIban(saved.iban));
    if (await confirm({ title: label, message, action: t('common.delete'), danger: true }))
      forget.mutate({ params: { id: saved.id } }, { onSuccess: onForgotten, onError: toastError });
  }
  return <Button kind="quiet" compact label={label} busy={forget.isPending} onPress={ask} />;
}

export function BankAccountFields({
  form,
}: {
  form: Pick<Form<BankAccountValues>, 'field'>;
}): ReactNode {
  const { t } = useTranslation();
  const accounts = useSavedIbans().data ?? [];
  const iban = form.field('iban');
  const accountName = form.field('accountName');
  const saveIban = form.field('saveIban');
  const chosen = accounts.find((saved) => saved.iban === cleanIban(iban.value));

  function fill(account: NumoCode): void {
    iban.onChange(formatIban(account.iban));
    if (account.accountName) accountName.onChange(account.accountName);
    if (account.amount) form.field('amount').onChange(amountToTyped(account.amount));
  }

  return (
    <>
      {accounts.length > 0 && (
        <Field label={t('funding.cashOut.savedAccounts')}>
          <Row wrap gap="none" role="radiogroup" style={{ columnGap: SPACE.sm }}>
            {accounts.map((saved) => (
              <Chip
                key={saved.id}
                role="radio"
                label={metaLine(isolateLtr(`••${saved.iban.slice(-4)}`), saved.accountName)}
                selected={saved === chosen}
                onPress={() => fill(saved)}
              />
            ))}
          </Row>
        </Field>
      )}
      <TextField
        {...iban}
        label={t('funding.iban')}
        hint={t('funding.cashOut.ibanHint')}
        placeholder="LY"
        leftToRight
        inputMode="numeric"
        autoCorrect={false}
        maxLength={64}
        // Tight enough for all 25 characters to show on a 320 px screen.
        style={{ letterSpacing: -0.7 }}
        onChange={(typed) => iban.onChange(maskIban(typed, iban.value))}
      />
      <NumoScan onRead={fill} />
      <TextField
        label={t('funding.cashOut.accountName')}
        hint={t('funding.cashOut.accountNameHint')}
        autoComplete="name"
        {...accountName}
      />
      {chosen ? (
        // Left in the field, the account would be saved again by the next request.
        <ForgetButton saved={chosen} onForgotten={() => iban.onChange('')} />
      ) : (
        <RowGroup>
          <SwitchRow
            title={t('funding.cashOut.saveAccount')}
            value={saveIban.value}
            onChange={saveIban.onChange}
          />
        </RowGroup>
      )}
    </>
  );
}
