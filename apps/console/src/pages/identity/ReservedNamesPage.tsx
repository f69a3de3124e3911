import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { refresh, usePages } from '@lcs/client/queries';
import { accountCareRoutes } from '@lcs/contracts/api/accountCare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/ActionButton';
import { FormBody, TextField } from '../../components/fields';
import { Table } from '../../components/Table';
import { Written } from '../../components/text';

const BLANK = { phrase: '' };

export function ReservedNamesPage(): ReactNode {
  const { t } = useTranslation();
  const { reservedNames, reserveName, releaseName } = accountCareRoutes;
  const label = t('identity.reserved.phrase');
  const form = useSchemaForm({
    schema: reserveName.body,
    initial: BLANK,
    async onSubmit(body): Promise<void> {
      await call(reserveName, { body });
      form.reset(BLANK);
      await refresh(reservedNames.path);
    },
  });
  return (
    <>
      <div className="card">
        <FormBody form={form} submit={t('common.add')}>
          <TextField label={label} hint={t('identity.reserved.hint')} {...form.field('phrase')} />
        </FormBody>
      </div>
      <Table
        query={usePages(reservedNames)}
        columns={[[label, ({ phrase }) => <Written>{phrase}</Written>]]}
        actions={({ id, phrase }) => (
          <DeleteButton name={phrase} onSubmit={() => call(releaseName, { params: { id } })} />
        )}
      />
    </>
  );
}
