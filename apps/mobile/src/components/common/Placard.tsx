import { errorText } from '@lcs/client/translations';
import { SPACE, type Tone } from '@lcs/client/tokens';
import { isRefusal } from '@lcs/contracts/refusal';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { useSpokenOnIos } from './announce';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface PlacardProps {
  icon: Glyph;
  title: string;
  help?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An empty, failed or finished state: an icon, a headline, a line of help and a way on. */
export function Placard({ icon, title, help, tone = 'accent', action }: PlacardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.placard}>
      <View style={styles.circle}>
        <Icon glyph={icon} ink={tone} size={38} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {help !== undefined && (
        <Text ink="muted" centered>
          {help}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function FailedPlacard({
  error,
  retry,
}: {
  error: unknown;
  retry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  useSpokenOnIos(errorText(error));
  if (isRefusal(error) && error.status < 429)
    return <Placard icon={CircleAlert} tone="grey" title={errorText(error)} />;
  return (
    <Placard
      icon={isRefusal(error, 'unreachable') ? WifiOff : CircleAlert}
      tone="red"
      title={t('common.couldNotLoad')}
      help={errorText(error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  placard: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 32,
    paddingHorizontal: SPACE.gutter,
  },
  circle: {
    width: 96,
    height: 96,
    borderRadius: 48,
    marginBottom: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  action: { marginTop: SPACE.sm, minWidth: 180 },
}));
