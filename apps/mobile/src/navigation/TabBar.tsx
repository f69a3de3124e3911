import { SPACE, wash } from '@lcs/client/tokens';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { makeStyles, useTheme } from '../theme/theme';

const ICONS = { Home: House, Jobs: Briefcase, Market: Store, Wallet: WalletIcon };
// Blurring on Android costs more frames than a cheap phone has.
const CAN_BLUR = Platform.OS !== 'android';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={styles.holder}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {CAN_BLUR && <BlurView tint={scheme} intensity={40} style={StyleSheet.absoluteFill} />}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + SPACE.xs }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof ICONS;
          const isActive = index === state.index;
          const ink = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={styles.tab}
            >
              <View style={[styles.iconHolder, isActive && styles.active]}>
                <Icon glyph={ICONS[name]} ink={ink} size={22} />
              </View>
              <Text variant="small" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`home.sections.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  holder: { position: 'absolute', bottom: 0, start: 0, end: 0 },
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: `${colors.card}${CAN_BLUR ? 'd9' : 'f7'}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  iconHolder: {
    width: 52,
    height: 34,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { backgroundColor: wash(colors.tones.accent) },
}));
