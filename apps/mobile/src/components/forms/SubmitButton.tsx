import type { Form } from '@lcs/client/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';

type Progress = Pick<Form<object>, 'submit' | 'isSubmitting' | 'error' | 'hasFieldErrors'>;

/** A form's button, under its failure. The faulty field of a long form may be out of sight. */
export function SubmitButton({
  form,
  isLong,
  ...button
}: Omit<ButtonProps, 'onPress'> & { form: Progress; isLong?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="red"
        text={form.error ?? (isLong && form.hasFieldErrors && t('common.checkFields'))}
      />
      <Button busy={form.isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}
