import { inLanguage } from '@lcs/client/language';
import { RADIUS, SPACE, wash } from '@lcs/client/tokens';
import { CITIES } from '@lcs/contracts/rules/cities';
import { LIBYA_BORDER } from '@lcs/contracts/rules/geography';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { makeStyles, useTheme } from '../../theme/theme';
import { IconButton } from '../common/Button';
import { fitViewport, MAP_HEIGHT, projection, SPANS, type MapProps } from './sketch.model';

const ZOOM_STEP = 2.5;
const LABEL = { width: 56, height: 18 };

/** Libya's outline and cities, drawn with no outside service. */
export function SketchMap({ pins, around, joined, onPick }: MapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, type } = useTheme();
  const [width, setWidth] = useState(0);
  const [view, setView] = useState(() => fitViewport(around));
  const { toPixels, toPoint } = projection(view, width);
  const zoom = (by: number): void => {
    const { lat, lng } = pins.at(-1) ?? view;
    setView({ lat, lng, span: Math.min(SPANS.max, Math.max(SPANS.min, view.span * by)) });
  };

  // Larger cities come first in the list, and keep their names where two would collide.
  const taken = pins.map(toPixels);
  const cities = CITIES.map((city) => {
    const [x, y] = toPixels(city);
    const hasRoom = taken.every(
      ([tx, ty]) => Math.abs(tx - x) > LABEL.width || Math.abs(ty - y) > LABEL.height,
    );
    if (hasRoom) taken.push([x, y]);
    return { key: city.id, x, y, name: hasRoom ? inLanguage(city) : '' };
  });
  const label = { fontFamily: type.small.fontFamily, fontSize: 12, textAnchor: 'middle' as const };

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        role="img"
        aria-label={t('transport.map')}
        onStartShouldSetResponder={() => onPick !== undefined}
        onResponderRelease={({ nativeEvent }) =>
          onPick?.(toPoint(nativeEvent.locationX, nativeEvent.locationY))
        }
      >
        <Svg width={width} height={MAP_HEIGHT} pointerEvents="none">
          <Polygon
            points={LIBYA_BORDER.map(([lng, lat]) => toPixels({ lat, lng })).join(' ')}
            fill={colors.raised}
            stroke={colors.muted}
          />
          {cities.map(({ key, x, y, name }) => (
            <G key={key}>
              <Circle cx={x} cy={y} r={2.5} fill={colors.muted} />
              <SvgText x={x} y={y + 15} fill={colors.muted} {...label}>
                {name}
              </SvgText>
            </G>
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
              <G key={index}>
                <Circle
                  cx={x}
                  cy={y}
                  r={7}
                  fill={colors.tones[pin.tone]}
                  stroke={colors.card}
                  strokeWidth={2}
                />
                <SvgText x={x} y={y - 12} fill={colors.strong} {...label}>
                  {pin.label}
                </SvgText>
              </G>
            );
          })}
        </Svg>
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
  zoom: {
    position: 'absolute',
    bottom: SPACE.sm,
    end: SPACE.sm,
    flexDirection: 'row',
    gap: SPACE.xs,
  },
}));
