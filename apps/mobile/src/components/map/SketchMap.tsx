import {
  fitViewport,
  labelsWithRoom,
  MAP_HEIGHT,
  panned,
  PIN_RADIUS,
  placeTapped,
  projection,
  SPANS,
  ZOOM_STEP,
  zoomed,
  type MapProps,
} from '@lcs/client/sketch';
import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { LIBYA_BORDER, type Point } from '@lcs/contracts/rules/geography';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { makeStyles, useTheme } from '../../theme/theme';
import { IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { useMovedPin } from './useMovedPin';

const LONGEST_TAP_MS = 2000;

/** Libya's outline and cities, drawn with no outside service. */
export function SketchMap({ pins, around, joined, onPick }: MapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [view, setView] = useState(() => fitViewport(around));
  const [focus, setFocus] = useState<Point>();
  const { toPixels } = projection(view, width);
  useMovedPin(pins, (pin) => {
    const [x, y] = toPixels(pin);
    setFocus({ lat: pin.lat, lng: pin.lng });
    if (x < 0 || x > width || y < 0 || y > MAP_HEIGHT) setView(fitViewport(pins));
  });
  const zoom = (by: number): void => setView(zoomed({ ...view, ...focus }, by));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      setFocus(undefined);
      setView((before) => panned(before, changeX, changeY));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd(({ x, y }, isTap) => isTap && onPick?.(placeTapped(view, width, pins, x, y)));
  const labels = labelsWithRoom(view, width, pins);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View role="img" aria-label={t('transport.map')} collapsable={false}>
          <Svg width={width} height={MAP_HEIGHT} pointerEvents="none">
            <Polygon
              points={LIBYA_BORDER.map(([lng, lat]) => toPixels({ lat, lng })).join(' ')}
              fill={colors.raised}
              stroke={colors.muted}
            />
            {labels
              .flatMap(({ city }) => city ?? [])
              .map((city) => {
                const [x, y] = toPixels(city);
                return <Circle key={city.id} cx={x} cy={y} r={2.5} fill={colors.muted} />;
              })}
            {joined && (
              <Polyline
                points={pins.map(toPixels).join(' ')}
                fill="none"
                stroke={colors.tones.accent}
                strokeWidth={3}
              />
            )}
            {pins.map((pin, index) => {
              const [x, y] = toPixels(pin);
              return (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={PIN_RADIUS}
                  fill={colors.tones[pin.tone]}
                  stroke={colors.card}
                  strokeWidth={2}
                />
              );
            })}
          </Svg>
          <View aria-hidden style={styles.labels}>
            {/* Not SVG text, which a phone draws letter by letter and so cannot join Arabic. */}
            {labels.map(({ text, city, x, y, height }, index) => (
              <Text
                key={city?.id ?? index}
                variant="small"
                ink={city ? 'muted' : 'strong'}
                centered
                allowFontScaling={false}
                style={[
                  styles.label,
                  { transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }] },
                ]}
              >
                {text}
              </Text>
            ))}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.zoom}>
        <IconButton
          glyph={Plus}
          label={t('transport.zoomIn')}
          disabled={view.span <= SPANS.min}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        <IconButton
          glyph={Minus}
          label={t('transport.zoomOut')}
          disabled={view.span >= SPANS.max}
          onPress={() => zoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    backgroundColor: wash(colors.tones.blue),
  },
  labels: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', width: '100%' },
  zoom: {
    position: 'absolute',
    bottom: SPACE.sm,
    end: SPACE.sm,
    flexDirection: 'row',
    gap: SPACE.xs,
  },
}));
