import type { Form } from '@lcs/client/form';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';
import { PageFaults } from './faultFinder';

type Progress = Pick<Form<object>, 'submit' | 'isSubmitting' | 'error' | 'hasFieldErrors'>;

/** A form's button, under its failure. A press that finds faults scrolls the page to the first. */
export function SubmitButton({
  form,
  isLong,
  ...button
}: Omit<ButtonProps, 'onPress'> & { form: Progress; isLong?: boolean }): ReactNode {
  const { t } = useTranslation();
  const faults = use(PageFaults);
  const [presses, setPresses] = useState(0);
  const answered = useRef(0);
  const isRefused = form.hasFieldErrors && !form.isSubmitting;
  useEffect(() => {
    if (!isRefused || answered.current === presses) return;
    answered.current = presses;
    void faults?.showFirst();
  }, [faults, isRefused, presses]);

  function submit(): void {
    form.submit();
    setPresses(presses + 1);
  }

  return (
    <>
      <Banner
        tone="red"
        text={form.error ?? (isLong && form.hasFieldErrors && t('common.checkFields'))}
      />
      <Button busy={form.isSubmitting} onPress={submit} {...button} />
    </>
  );
}
