import { formatDate } from '@lcs/client/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../context/session';
import { Card, Fact } from '../common/Card';
import { Text } from '../common/Text';

/** The name and birth date that staff compare with the document. */
export function IdentityCard({
  note,
  children,
}: {
  note: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { name, birthDate } = useMe();
  return (
    <Card>
      <Fact label={t('auth.name')} value={name} />
      {birthDate && <Fact label={t('auth.birthDate')} value={formatDate(birthDate)} />}
      <Text variant="caption">{note}</Text>
      {children}
    </Card>
  );
}
