import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { onSignOut } from '../../context/session';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action: string;
  danger?: boolean;
}

const useQuestion = create<{ question?: Question; resolve?: (agreed: boolean) => void }>(
  () => ({}),
);

function answer(agreed: boolean): void {
  const { resolve } = useQuestion.getState();
  useQuestion.setState({ resolve: undefined });
  resolve?.(agreed);
}

/** Asks before something that is hard to undo. `Alert` would do nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ question, resolve }));
}

onSignOut(() => answer(false));

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { question, resolve } = useQuestion();
  if (!question) return null;
  return (
    <Sheet visible={resolve !== undefined} title={question.title} onClose={() => answer(false)}>
      {question.message !== undefined && <Text>{question.message}</Text>}
      <Button
        kind={question.danger ? 'danger' : 'primary'}
        label={question.action}
        onPress={() => answer(true)}
      />
      <Button kind="secondary" label={t('common.back')} onPress={() => answer(false)} />
    </Sheet>
  );
}
