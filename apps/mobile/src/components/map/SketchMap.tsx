import { inLanguage } from '@lcs/client/language';
import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { LIBYA_BORDER, type Point } from '@lcs/contracts/rules/geography';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { makeStyles, useTheme } from '../../theme/theme';
import { IconButton } from '../common/Button';
import { Text, type Ink } from '../common/Text';
import {
  citiesWithRoom,
  fitViewport,
  LABEL,
  MAP_HEIGHT,
  placeTapped,
  projection,
  SPANS,
  type MapProps,
} from './sketch.model';
import { useMovedPin } from './useMovedPin';

const ZOOM_STEP = 2.5;
const PIN_RADIUS = 7;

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
    setFocus(pin);
    if (x < 0 || x > width || y < 0 || y > MAP_HEIGHT) setView(fitViewport(pins));
  });
  const zoom = (by: number): void => {
    const { lat, lng } = focus ?? view;
    setView({ lat, lng, span: Math.min(SPANS.max, Math.max(SPANS.min, view.span * by)) });
  };

  const cities = citiesWithRoom(toPixels, pins, width).map(({ city, x, y }) => ({
    key: city.id,
    x,
    y,
    name: inLanguage(city),
  }));
  // Not SVG text, which a phone draws letter by letter and so cannot join Arabic.
  const label = (
    key: string | number,
    text: string | undefined,
    ink: Ink,
    x: number,
    y: number,
  ): ReactNode => (
    <Text
      key={key}
      variant="small"
      ink={ink}
      centered
      allowFontScaling={false}
      style={[styles.label, { transform: [{ translateX: x - width / 2 }, { translateY: y }] }]}
    >
      {text}
    </Text>
  );

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        role="img"
        aria-label={t('transport.map')}
        onStartShouldSetResponder={() => onPick !== undefined}
        onResponderRelease={({ nativeEvent }) =>
          onPick?.(placeTapped(view, width, pins, nativeEvent.locationX, nativeEvent.locationY))
        }
      >
        <Svg width={width} height={MAP_HEIGHT} pointerEvents="none">
          <Polygon
            points={LIBYA_BORDER.map(([lng, lat]) => toPixels({ lat, lng })).join(' ')}
            fill={colors.raised}
            stroke={colors.muted}
          />
          {cities.map(({ key, x, y }) => (
            <Circle key={key} cx={x} cy={y} r={2.5} fill={colors.muted} />
          ))}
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
          {cities.map(({ key, x, y, name }) => label(key, name, 'muted', x, y + 2))}
          {pins.map((pin, index) => {
            const [x, y] = toPixels(pin);
            return label(index, pin.label, 'strong', x, y - LABEL.height - PIN_RADIUS);
          })}
        </View>
      </View>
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
