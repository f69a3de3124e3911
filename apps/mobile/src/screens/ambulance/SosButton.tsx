import { RADIUS, SPACE } from '@lcs/client/tokens';
import { isAwaited } from '@lcs/contracts/api/ambulance';
import { useNavigation } from '@react-navigation/native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestRequest } from '../../api/ambulance/requests';
import { startSos, useSosAttempt } from '../../api/ambulance/sos';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Stack } from '../../components/layout/Stack';
import { makeStyles } from '../../theme/theme';

export function SosButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useLatestRequest();
  const open = latest && isAwaited(latest) ? latest : undefined;
  const { stage } = useSosAttempt();
  const help = t(open ? `ambulance.states.${open.status}` : 'ambulance.sosHelp');
  const press = (): void => {
    void startSos();
    navigation.navigate('Ambulance');
  };
  return (
    <Touchable onPress={press} style={useStyles().button}>
      <Icon glyph={Ambulance} ink="onDanger" size={28} />
      <Stack gap="none" fill>
        <Text variant="rowTitle" ink="onDanger">
          {t('ambulance.sos')}
        </Text>
        <Text variant="caption" ink="onDanger">
          {stage === 'waiting' ? t('ambulance.attempt.waiting') : help}
        </Text>
      </Stack>
      <Text variant="amount" ink="onDanger">
        SOS
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
}));
