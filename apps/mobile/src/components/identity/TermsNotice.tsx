import { links } from '@lcs/contracts/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Row, Stack } from '../layout/Stack';

/** Says what saving a profile agrees to, with both pages a tap away. */
export function TermsNotice(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Stack gap="none">
      <Text variant="caption" centered>
        {t('help.accepting')}
      </Text>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          kind="quiet"
          compact
          label={t('help.terms.title')}
          onPress={() => openLink(links.terms())}
        />
        <Button
          kind="quiet"
          compact
          label={t('help.privacy')}
          onPress={() => openLink(links.privacyPolicy())}
        />
      </Row>
    </Stack>
  );
}
