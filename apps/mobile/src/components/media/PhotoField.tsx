import type { Binding } from '@lcs/client/form';
import { RADIUS, SIZE } from '@lcs/client/tokens';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { keptPhotos } from '../../services/keptPhotos/store';
import { pickPhotos, type PhotoSource } from '../../services/photos';
import { makeStyles } from '../../theme/theme';
import { Icon, type Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { MAX_TITLE_SCALE } from '../common/text.model';
import { toastError, toastFailure } from '../common/toasts';
import { Touchable } from '../common/Touchable';
import { Field, type FieldProps } from '../forms/Field';
import { Row } from '../layout/Stack';
import { Photo } from './Photo';

const TILE = 96;

interface Props extends FieldProps, Binding<string[]> {
  limit?: number;
  selfie?: boolean;
  /** Its photos outlast a restart, as names for `uploadKept`. Not for identity documents. */
  keeps?: boolean;
  /** Pictures for the values that are not local photos. */
  urls?: Record<string, string>;
}

/** Holds local photos, already shrunk. Send each with `uploadFile` when the form is submitted. */
export function PhotoField({
  value,
  onChange,
  limit = 1,
  selfie,
  keeps,
  urls,
  ...field
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPicking, setPicking] = useState(false);

  function add(source: PhotoSource): void {
    setPicking(true);
    pickPhotos(source, limit - value.length, (count) =>
      toastFailure(t('posts.photosUnreadable', { count })),
    )
      .then((uris) => (keeps ? Promise.all(uris.map((uri) => keptPhotos.keep(uri))) : uris))
      .then((photos) => onChange([...value, ...photos]), toastError)
      .finally(() => setPicking(false));
  }

  const adder = (source: PhotoSource, glyph: Glyph, label: string): ReactNode => (
    <Touchable
      aria-label={`${field.label}: ${label}`}
      disabled={isPicking}
      onPress={() => add(source)}
      style={[styles.tile, styles.adder]}
    >
      <Icon glyph={glyph} ink="accent" size={24} />
      <Text variant="small" ink="body" centered maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <Field {...field}>
      <Row wrap>
        {value.map((uri) => (
          <View key={uri}>
            <Photo url={urls?.[uri] ?? uri} style={styles.tile} />
            <Touchable
              aria-label={t('common.removePhoto')}
              disabled={isPicking}
              onPress={() => onChange(value.filter((each) => each !== uri))}
              style={styles.remove}
            >
              <View style={styles.removeMark}>
                <Icon glyph={X} ink="strong" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {value.length < limit && adder('library', Images, t('common.choosePhoto'))}
        {value.length < limit && adder(selfie ? 'selfie' : 'camera', Camera, t('common.takePhoto'))}
        {isPicking && <ActivityIndicator aria-label={t('common.loading')} />}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { width: TILE, minHeight: TILE },
  adder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  // The target is a thumb wide; the mark is small, so that it hides little of the photo.
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeMark: { padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
