import { cityName, metaLine } from '@lcs/client/format';
import { links, type AppLink } from '@lcs/contracts/links';
import { LANGUAGES } from '@lcs/contracts/messages/phrase';
import { formatPhone } from '@lcs/contracts/rules/phone';
import { isolateLtr } from '@lcs/contracts/rules/typedInput';
import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import FileLock from 'lucide-react-native/icons/file-lock';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublicProfile } from '../../api/people/profile';
import { Avatar } from '../../components/common/Avatar';
import { RowGroup } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { PickerSheet } from '../../components/forms/SelectField';
import { SectionTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ListRow, RowCard } from '../../components/list/ListRow';
import { usePreferences } from '../../context/preferences';
import { useMe } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { changeLanguage, LANGUAGE_NAMES } from '../../services/language';
import { SessionsRow, VerificationRow } from '../security/public';
import { SignOutButton } from './SignOutButton';

const SCHEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const me = useMe();
  const profile = usePublicProfile(me.id);
  const { language, scheme } = usePreferences();
  const [picking, setPicking] = useState<'language' | 'theme'>();
  const to = (path: AppLink) => (): void => openLink(path);
  const sheet = (name: 'language' | 'theme') => ({
    title: t(`settings.${name}`),
    visible: picking === name,
    onClose: () => setPicking(undefined),
  });

  return (
    <Screen title={t('home.sections.Settings')}>
      <RowCard
        leading={<Avatar name={me.name} photoUrl={profile.data?.photoUrl} size={56} />}
        title={me.name}
        meta={metaLine(isolateLtr(formatPhone(me.phone)), me.city && cityName(me.city))}
        onPress={to(links.editProfile())}
      />

      <SectionTitle title={t('settings.account')} />
      <RowGroup>
        <ListRow
          icon={Camera}
          title={t('people.introduction')}
          onPress={to(links.editIntroduction())}
        />
        <ListRow
          icon={ShieldCheck}
          tone="green"
          title={t('security.title')}
          onPress={to(links.security())}
        />
        <SessionsRow />
        <VerificationRow />
        <ListRow
          icon={Ban}
          tone="red"
          title={t('settings.blocked')}
          onPress={to(links.blockedPeople())}
        />
        <ListRow
          icon={Scale}
          tone="purple"
          title={t('settings.decisions')}
          onPress={to(links.decisions())}
        />
      </RowGroup>

      <SectionTitle title={t('settings.app')} />
      <RowGroup>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          meta={LANGUAGE_NAMES[language]}
          onPress={() => setPicking('language')}
        />
        <ListRow
          icon={SunMoon}
          tone="amber"
          title={t('settings.theme')}
          meta={t(`settings.themes.${scheme}`)}
          onPress={() => setPicking('theme')}
        />
        <ListRow
          icon={Bell}
          tone="pink"
          title={t('settings.notifications')}
          onPress={to(links.notificationSettings())}
        />
        <ListRow
          icon={Gauge}
          tone="blue"
          title={t('videos.settings.title')}
          meta={t('videos.settings.help')}
          onPress={to(links.videoSettings())}
        />
      </RowGroup>

      <SectionTitle title={t('settings.about')} />
      <RowGroup>
        <ListRow icon={LifeBuoy} tone="blue" title={t('help.title')} onPress={to(links.help())} />
        <ListRow
          icon={ScrollText}
          tone="grey"
          title={t('help.terms.title')}
          onPress={to(links.terms())}
        />
        <ListRow
          icon={FileLock}
          tone="grey"
          title={t('settings.privacy')}
          onPress={to(links.privacy())}
        />
        <ListRow
          icon={Info}
          tone="grey"
          title={t('settings.credits')}
          onPress={to(links.credits())}
        />
      </RowGroup>
      <SignOutButton />
      <Text variant="caption" centered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>

      <PickerSheet
        {...sheet('language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={changeLanguage}
      />
      <PickerSheet
        {...sheet('theme')}
        options={SCHEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={scheme}
        onChange={(chosen) => usePreferences.setState({ scheme: chosen })}
      />
    </Screen>
  );
}
