import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { MOTION_MS, RADIUS, SPACE } from '@lcs/client/tokens';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onBackKey } from '../../services/backKey';
import { ForcedScheme, makeStyles, useTheme } from '../../theme/theme';
import { InSheet } from '../forms/inSheet';
import { Row } from '../layout/Stack';
import { IconButton } from './Button';
import { FaultGuard } from './FaultGuard';
import { SECOND_TAP_MS } from './secondTap';
import { Text } from './Text';
import { MAX_TITLE_SCALE } from './text.model';
import { useFocusTrap } from './useFocusTrap';

const TALL = ['70%'];

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** A fixed height, for children that bring their own scrolling list. */
  tall?: boolean;
  /** For children that take up-and-down drags themselves, such as iOS's date wheel. */
  holdsStill?: boolean;
  /** They are drawn at the app's root, so they do not see the contexts of the screen. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  // The second tap of a double tap lands here, and would close the sheet that the first opened.
  const [closes, setCloses] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCloses(true), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={closes ? 'close' : 'none'}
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
  holdsStill,
  children,
}: SheetProps & { onGone: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRtl, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const animation = useBottomSheetTimingConfigs({ duration: MOTION_MS });
  const close = useEffectEvent(onClose);
  const screen = use(NavigationContext);
  const [hasAppeared, setAppeared] = useState(false);
  // The library cannot turn a closing sheet round, so one that is wanted again starts afresh.
  const [isLeaving, setLeaving] = useState(false);
  if (!visible && !isLeaving) setLeaving(true);
  const dialog = useFocusTrap(hasAppeared && !isLeaving);

  useEffect(() => {
    if (isLeaving) return undefined;
    Keyboard.dismiss();
    sheet.current?.present();
    // A link or a notice can change the screen beneath, and its sheet would be left over the next.
    const stops = [onBackKey(() => close()), screen?.addListener('blur', () => close())];
    return () => stops.forEach((stop) => stop?.());
  }, [isLeaving, screen]);

  // Dismissed before it has appeared, the library's sheet never shows or closes again.
  useEffect(() => {
    if (isLeaving && hasAppeared) sheet.current?.dismiss();
  }, [isLeaving, hasAppeared]);

  const content = (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      {...{ dir: isRtl ? 'rtl' : 'ltr' }}
      style={[styles.content, tall && styles.fill, { paddingBottom: insets.bottom + SPACE.gutter }]}
    >
      <View style={styles.handle} />
      <Row>
        <Text
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.fill}
        >
          {title}
        </Text>
        <IconButton bare glyph={X} ink="muted" label={t('common.close')} onPress={onClose} />
      </Row>
      <InSheet value>
        <FaultGuard>{children}</FaultGuard>
      </InSheet>
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheet}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      enableContentPanningGesture={!holdsStill}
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
      onChange={() => setAppeared(true)}
      onDismiss={() => {
        if (!isLeaving) onClose();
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
  const [{ opening, isMounted }, setLife] = useState({ opening: 0, isMounted: false });
  if (props.visible && !isMounted) setLife({ opening: opening + 1, isMounted: true });
  const onGone = (): void => setLife({ opening, isMounted: false });
  return isMounted && <OpenSheet key={opening} {...props} onGone={onGone} />;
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
