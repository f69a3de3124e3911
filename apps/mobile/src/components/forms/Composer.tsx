import { SIZE } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import { cleanTyped } from '@lcs/contracts/rules/typedInput';
import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { forgetSending } from '../../api/sendOnce';
import { savedStore } from '../../storage/savedStore';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/Button';
import { Row, Stack } from '../layout/Stack';
import { TextBox } from './TextField';

const useUnsent = savedStore<Record<string, string | undefined>>('user', 'unsent', {});

/** Starts the box with these words, before anything that is already waiting in it. */
export function startUnsent(draftId: string, opening: string): void {
  const waiting = useUnsent.getState()[draftId] ?? '';
  if (!waiting.includes(opening))
    useUnsent.setState({ [draftId]: `${opening}\n${waiting}`.trim() });
}

interface Props {
  /** What is typed is kept under this id, through a restart too, until it is sent. */
  draftId: string;
  label: string;
  maxLength: number;
  autoFocus?: boolean;
  onSend: (text: string) => Promise<void> | void;
  /** Buttons before the box. */
  children?: ReactNode;
}

/** A box that grows with its text and a send button, for a screen's footer. */
export function Composer({
  draftId,
  label,
  maxLength,
  autoFocus,
  onSend,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const text = useUnsent((unsent) => unsent[draftId] ?? '');
  function setText(typed: string): void {
    useUnsent.setState({ [draftId]: typed || undefined });
    // What is written into an emptied box is new, and no correction of what was sent before.
    if (!typed) forgetSending(draftId);
  }
  const sending = useMutation({
    async mutationFn(typed: string) {
      await onSend(typed.trim());
      // Whatever was typed while it travelled stays in the box.
      setText((useUnsent.getState()[draftId] ?? '').replace(typed, ''));
    },
  });
  return (
    <>
      <Banner tone="red" text={sending.error && errorText(sending.error)} />
      <Row>
        {children}
        <Stack fill>
          <TextBox
            label={label}
            placeholder={label}
            value={text}
            onChange={setText}
            maxLength={maxLength}
            autoFocus={autoFocus}
            multiline
            style={styles.box}
          />
        </Stack>
        <IconButton
          glyph={SendHorizontal}
          directional
          ink="accent"
          label={t('common.send')}
          disabled={!cleanTyped(text) || sending.isPending}
          onPress={() => sending.mutate(text)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZE.target,
    maxHeight: 3 * SIZE.target,
    // A phone's input grows by itself.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
});
