import { formatDate } from '@lcs/client/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { useMe } from '../../context/session';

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
