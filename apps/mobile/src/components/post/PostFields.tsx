import type { Form } from '@lcs/client/form';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@lcs/contracts/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../forms/TextField';

interface Props {
  form: Pick<Form<{ title: string; description: string }>, 'field'>;
  titleExample: string;
  descriptionHint: string;
}

/** The title and description of a post. */
export function PostFields({ form, titleExample, descriptionHint }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('common.title')}
        placeholder={titleExample}
        maxLength={MAX_TITLE_LENGTH}
        {...form.field('title')}
      />
      <TextField
        multiline
        label={t('common.description')}
        hint={descriptionHint}
        maxLength={MAX_DESCRIPTION_LENGTH}
        {...form.field('description')}
      />
    </>
  );
}
