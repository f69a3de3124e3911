import { LINK_ROOT } from '@lcs/contracts/links';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverOrigin } from '../config/server';
import { useTheme } from '../theme/theme';
import { RootStack } from './stack';

const Navigation = createStaticNavigation(RootStack);

const LINKING = {
  enabled: true,
  prefixes: ['lcs://', serverOrigin()],
  config: { path: LINK_ROOT },
};

export function RootNavigation(): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme, isRtl } = useTheme();
  return (
    <Navigation
      direction={isRtl ? 'rtl' : 'ltr'}
      linking={LINKING}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
      }}
    />
  );
}
