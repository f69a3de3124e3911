import { call } from '@lcs/client/call';
import { useSchemaForm } from '@lcs/client/form';
import { formatWhen } from '@lcs/client/format';
import { refresh, usePages } from '@lcs/client/queries';
import { useSearch } from '@lcs/client/useSearch';
import { moderationRoutes } from '@lcs/contracts/api/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '../../components/ActionButton';
import { FormBody, SearchField, TextField } from '../../components/fields';
import { Table } from '../../components/Table';
import { Written } from '../../components/text';

const BLANK = { word: '' };

function AddWord(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: moderationRoutes.addWord.body,
    initial: BLANK,
    async onSubmit(body): Promise<void> {
      await call(moderationRoutes.addWord, { body });
      form.reset(BLANK);
      await refresh(moderationRoutes.words.path);
    },
  });
  return (
    <div className="card">
      <FormBody form={form} submit={t('common.add')}>
        <TextField
          label={t('moderation.word')}
          hint={t('moderation.wordHint')}
          {...form.field('word')}
        />
      </FormBody>
    </div>
  );
}

export function WordList(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <>
      <AddWord />
      <SearchField label={t('common.search')} search={search} />
      <Table
        query={usePages(moderationRoutes.words, { query: { q: search.q } })}
        empty={t('moderation.noWords')}
        columns={[
          [t('moderation.word'), ({ word }) => <Written>{word}</Written>],
          [t('common.when'), ({ createdAt }) => formatWhen(createdAt)],
        ]}
        actions={({ id, word }) => (
          <DeleteButton
            name={word}
            onSubmit={() => call(moderationRoutes.removeWord, { params: { id } })}
          />
        )}
      />
    </>
  );
}
