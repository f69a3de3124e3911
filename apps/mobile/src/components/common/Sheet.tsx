import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { MOTION_MS, RADIUS, SPACE } from '@lcs/client/tokens';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ForcedScheme, makeStyles, useTheme } from '../../theme/theme';
import { InSheet } from '../forms/inSheet';
import { Row } from '../layout/Stack';
import { IconButton } from './Button';
import { Text } from './Text';

const TALL = ['70%'];

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** A fixed height, for children that bring their own scrolling list. */
  tall?: boolean;
  /** They are drawn at the app's root, so they do not see the contexts of the screen. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
    />
  );
}

function OpenSheet({
  visible,
  onClose,
  onGone,
  title,
  tall,
  children,
}: SheetProps & { onGone: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const animation = useBottomSheetTimingConfigs({ duration: MOTION_MS });
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!visible) return sheet.current?.dismiss();
    Keyboard.dismiss();
    sheet.current?.present();
    if (Platform.OS !== 'android') return undefined;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => backButton.remove();
  }, [visible]);

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      {...{ dir: isRtl ? 'rtl' : 'ltr' }}
      style={[styles.content, tall && styles.fill, { paddingBottom: insets.bottom + SPACE.gutter }]}
    >
      <View style={styles.handle} />
      <Row>
        <Text variant="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton bare glyph={X} ink="muted" label={t('common.close')} onPress={onClose} />
      </Row>
      <InSheet value>{children}</InSheet>
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACE.section}
      animationConfigs={animation}
      // Over-drag hangs spare room below the screen, which a browser scrolls into view on focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
      onDismiss={() => {
        if (visible) onClose();
        onGone();
      }}
    >
      <ForcedScheme value={scheme}>
        {tall ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </ForcedScheme>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Closed, it costs nothing. */
export function Sheet(props: SheetProps): ReactNode {
  const [isMounted, setMounted] = useState(false);
  if (props.visible && !isMounted) setMounted(true);
  return isMounted && <OpenSheet {...props} onGone={() => setMounted(false)} />;
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, gap: SPACE.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: -SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1 },
}));
