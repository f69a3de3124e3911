import { SPACE } from '@lcs/client/tokens';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import type { StaticScreenProps } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSupportPhone } from '../../api/identity/support';
import { Button } from '../../components/common/Button';
import { Card, RowGroup } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { toastFailure } from '../../components/common/toasts';
import { Touchable } from '../../components/common/Touchable';
import type { HelpTopic } from '../../components/identity/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { help } from '../../i18n/help';

const TOPICS = Object.keys(help.topics) as HelpTopic[];

function SupportCard(): ReactNode {
  const { t } = useTranslation();
  const phone = useSupportPhone();
  const number = isolateLtr(formatPhone(phone ?? ''));
  const dial = (): Promise<unknown> =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      toastFailure(t('ambulance.cannotDial', { number })),
    );
  return (
    <Card icon={Headset} title={t('help.support')}>
      <Text>{t('security.neverShare')}</Text>
      {phone && <Button icon={Phone} label={t('help.call', { number })} onPress={dial} />}
    </Card>
  );
}

function Answer({ topic, startsOpen }: { topic: HelpTopic; startsOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        style={{ padding: SPACE.gutter }}
        onPress={() => setOpen(!isOpen)}
      >
        <Row>
          <Text variant="rowTitle" style={{ flex: 1 }}>
            {t(`help.topics.${topic}.question`)}
          </Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} ink="muted" />
        </Row>
      </Touchable>
      {isOpen && (
        <Text style={{ paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter }}>
          {t(`help.topics.${topic}.answer`)}
        </Text>
      )}
    </>
  );
}

/** Needs no account and no network. The topic that it was opened for comes first, answered. */
export function HelpScreen({
  route,
}: StaticScreenProps<{ topic?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const asked = TOPICS.find((topic) => topic === route.params?.topic);
  const topics = asked ? [asked, ...TOPICS.filter((topic) => topic !== asked)] : TOPICS;
  return (
    <Screen title={t('help.title')}>
      <SupportCard />
      <RowGroup>
        {topics.map((topic) => (
          <Answer key={topic} topic={topic} startsOpen={topic === asked} />
        ))}
      </RowGroup>
    </Screen>
  );
}
