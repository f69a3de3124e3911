import { causeText } from '@lcs/client/translations';
import { readNumo, type NumoCode } from '@lcs/contracts/rules/numo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ScanButton } from '../../components/money/ScanButton';

/** An alias is a real code that we cannot use, so it ends the scan with its own message. */
function read(text: string): NumoCode | 'alias' | undefined {
  const code = readNumo(text);
  if (code.ok) return code.value;
  return code.cause === 'numo_alias' ? 'alias' : undefined;
}

export function NumoScan({ onRead }: { onRead: (code: NumoCode) => void }): ReactNode {
  const { t } = useTranslation();
  const [isAlias, setAlias] = useState(false);
  return (
    <>
      <ScanButton
        label={t('funding.cashOut.scanNumo')}
        read={read}
        unknownText={causeText('numo_unreadable')}
        onFound={(code) => {
          setAlias(code === 'alias');
          if (code !== 'alias') onRead(code);
        }}
      />
      <Banner tone="red" text={isAlias && causeText('numo_alias')} />
    </>
  );
}
