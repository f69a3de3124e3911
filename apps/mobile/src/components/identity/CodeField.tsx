import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsStandIn } from '../../api/identity/signIn';
import { Banner } from '../common/Banner';
import { Text } from '../common/Text';
import { DigitBoxes } from '../forms/DigitBoxes';
import type { DigitRow } from './useDigitsForm';

/** Where the code went stays in sight beside an error, as a mistyped number is its usual cause. */
export function CodeField({ sentTo, ...row }: DigitRow & { sentTo?: string }): ReactNode {
  const { t } = useTranslation();
  const destination = sentTo
    ? isolateLtr(formatPhone(sentTo).replaceAll(' ', '\u00A0'))
    : t('auth.accountPhone');
  return (
    <>
      <Text>{t('auth.codeSent', { destination })}</Text>
      <Banner text={useIsStandIn() && t('auth.standIn')} />
      <DigitBoxes label={t('auth.code')} {...row} />
    </>
  );
}
