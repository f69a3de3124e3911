import { RADIUS } from '@lcs/client/tokens';
import { errorText } from '@lcs/client/translations';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { toastError } from '../common/toasts';
import { reconsiderCamera } from '../../services/camera';
import { pickPhotos } from '../../services/photos';
import { QrCamera, readQrInPhoto } from '../../services/qr';
import { makeStyles } from '../../theme/theme';

interface Props<Found> {
  /** What a code means, or undefined if it is not the kind that is wanted. */
  read: (code: string) => Found | undefined;
  onFound: (found: Found) => void;
  /** What to say of another kind of code, where a wallet's is not the one wanted. */
  unknownText?: string;
}

/** Reads a QR code from the camera, or from a picture that someone sent. */
export function Scanner<Found>({ read, onFound, unknownText }: Props<Found>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasCamera, setHasCamera] = useState(true);
  const [fault, setFault] = useState<string>();

  function accept(code: string | undefined): void {
    if (!code) return setFault(t('wallet.scan.noCode'));
    const found = read(code);
    if (found === undefined) setFault(unknownText ?? t('wallet.scan.notWallet'));
    else onFound(found);
  }

  async function readPhoto(): Promise<void> {
    setFault(undefined);
    try {
      const [uri] = await pickPhotos('library');
      if (uri) accept(await readQrInPhoto(uri));
    } catch (error) {
      setFault(errorText(error));
    }
  }

  return (
    <>
      {hasCamera ? (
        <>
          <View style={styles.window}>
            <QrCamera onCode={accept} onUnavailable={() => setHasCamera(false)} />
            <View style={styles.aim} />
          </View>
          <Text variant="caption" centered>
            {t('wallet.scan.aim')}
          </Text>
        </>
      ) : (
        <>
          <Banner tone="amber" icon={CameraOff} text={t('wallet.scan.noCamera')} />
          <Button
            icon={CameraIcon}
            label={t('wallet.scan.allow')}
            onPress={() => reconsiderCamera().then(() => setHasCamera(true), toastError)}
          />
        </>
      )}
      <Banner tone="red" text={fault} />
      <Button
        kind="secondary"
        icon={ImageIcon}
        label={t('wallet.scan.photo')}
        onPress={readPhoto}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: {
    aspectRatio: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  aim: {
    position: 'absolute',
    inset: '16%',
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    borderColor: '#ffffff',
    // Dims the picture around the frame.
    boxShadow: `0 0 0 200px ${colors.scrim}`,
  },
}));
