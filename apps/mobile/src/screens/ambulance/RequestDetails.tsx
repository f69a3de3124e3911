import { causeText } from '@lcs/client/translations';
import {
  hasPlace,
  MAX_ADDRESS_LENGTH,
  MAX_NOTE_LENGTH,
  type AmbulanceRequest,
} from '@lcs/contracts/api/ambulance';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deliver, sendAddress, startSos, useSosAttempt } from '../../api/ambulance/sos';
import { keepWordsOf, typeWords, unsentWords, useWords } from '../../api/ambulance/words';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/TextField';

/** One form before and after the request goes, so GPS or the network never takes typed words away. */
export function RequestDetails({ open }: { open?: AmbulanceRequest }): ReactNode {
  const { t } = useTranslation();
  const { stage, isLocating } = useSosAttempt();
  const draft = useWords();
  const unsent = unsentWords(draft);
  const hasUnsent = Object.keys(unsent).length > 0;
  const [wasRefused, setRefused] = useState(false);
  const send = useMutation({ mutationFn: open ? deliver : sendAddress });
  const isPlaced = open !== undefined && hasPlace(open);
  const openId = open?.id;
  useEffect(() => keepWordsOf(openId), [openId]);

  function submit(): void {
    const canGo = Boolean(open ?? unsent.address);
    setRefused(!canGo);
    if (canGo) send.mutate();
  }

  return (
    <>
      {!isPlaced && !isLocating && stage !== 'sending' && (
        <Button
          kind={open || stage === 'waiting' ? 'secondary' : 'danger'}
          icon={LocateFixed}
          label={t('ambulance.sendPosition')}
          onPress={() => void startSos()}
        />
      )}
      <TextField
        label={t('ambulance.address')}
        hint={t('ambulance.addressHint')}
        maxLength={MAX_ADDRESS_LENGTH}
        value={draft.typed.address ?? open?.address ?? ''}
        error={wasRefused && !open && !unsent.address ? causeText('required', {}) : undefined}
        onChange={(address) => typeWords({ address })}
      />
      <TextField
        label={t('ambulance.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.typed.note ?? open?.note ?? ''}
        onChange={(note) => typeWords({ note })}
      />
      {open && (hasUnsent || Object.keys(draft.sent).length > 0) && (
        <Text variant="caption" ink={hasUnsent ? 'amber' : 'green'}>
          {t(hasUnsent ? 'ambulance.detailsUnsent' : 'ambulance.detailsSent')}
        </Text>
      )}
      <Button
        busy={send.isPending}
        disabled={open && !hasUnsent}
        label={t(isPlaced ? 'ambulance.sendDetails' : 'ambulance.sendAddress')}
        onPress={submit}
      />
    </>
  );
}
