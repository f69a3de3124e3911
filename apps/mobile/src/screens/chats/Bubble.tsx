import { formatDay, formatTime, personName } from '@lcs/client/format';
import { RADIUS, SIZE, SPACE, wash } from '@lcs/client/tokens';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Stack';
import { Photo } from '../../components/media/Photo';
import { GiftArt } from '../../components/money/GiftArt';
import { SentGiftName } from '../../components/money/SentGiftName';
import { makeStyles } from '../../theme/theme';
import type { Line } from './chats.model';

const PHOTO_EDGE = 190;
const GIFT_SIZE = 72;
/** A message of many line breaks must not fill the room. Its sheet shows all of it. */
const MAX_LINES = 30;

interface Props {
  line: Line;
  showsSender: boolean;
  onPress: () => void;
}

function Progress({ line: { failure, isQueued, createdAt } }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  if (failure)
    return (
      <Text variant="caption" ink="red" role="alert">
        {t('chats.notSent', { reason: failure })}
      </Text>
    );
  return (
    <Row gap="xs" style={{ alignSelf: 'flex-end' }}>
      {isQueued && <Icon glyph={Clock} size={13} />}
      <Text variant="caption">{isQueued ? t('chats.pending') : formatTime(createdAt)}</Text>
    </Row>
  );
}

export function Bubble({ line, showsSender, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sender, text, image, giftId, isMine, startsRun } = line;
  return (
    <View style={startsRun ? styles.apart : styles.close}>
      {line.startsDay && (
        <Text variant="label" ink="muted" centered style={styles.day}>
          {formatDay(line.createdAt)}
        </Text>
      )}
      <Touchable onPress={onPress} style={[styles.bubble, isMine && styles.mine]}>
        {showsSender && startsRun && !isMine && (
          <Text variant="label" ink="accent" numberOfLines={1}>
            {personName(sender)}
          </Text>
        )}
        {image && <Photo url={image.thumbnailUrl} label={t('chats.photo')} style={styles.photo} />}
        {giftId && (
          <View style={styles.gift}>
            <GiftArt giftId={giftId} size={GIFT_SIZE} />
            <Text variant="label">{t(isMine ? 'chats.giftSent' : 'chats.giftReceived')}</Text>
            <SentGiftName id={line.id} />
          </View>
        )}
        {text !== '' && (
          <Text ink="strong" numberOfLines={MAX_LINES}>
            {text}
          </Text>
        )}
        <Progress line={line} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  apart: { paddingTop: SPACE.md },
  close: { paddingTop: SPACE.xs },
  day: { paddingBottom: SPACE.md },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  mine: {
    alignSelf: 'flex-end',
    borderColor: 'transparent',
    backgroundColor: wash(colors.tones.accent),
  },
  photo: { width: PHOTO_EDGE, height: PHOTO_EDGE, marginVertical: SPACE.xs },
  gift: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs },
}));
