import { RADIUS, SPACE } from '@lcs/client/tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';
import { Row, Stack } from '../layout/Stack';
import { Card } from './Card';

export function Bone({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: DimensionValue;
}): ReactNode {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADIUS.control,
        backgroundColor: useTheme().colors.raised,
      }}
    />
  );
}

/** Pulses its bones. Reanimated stills it when the user has asked for less motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACE.md }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function RowsSkeleton({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Bone width={44} height={44} />
            <Stack gap="sm" fill>
              <Bone width="60%" />
              <Bone width="35%" height={12} />
            </Stack>
            <Bone width={48} height={18} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const FACT_WIDTHS = ['40%', '55%', '30%', '45%'] as const;

/** A detail screen: a pill and a date, a headline card, then labels beside their values. */
export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row spread>
        <Bone width={72} height={24} />
        <Bone width={96} />
      </Row>
      <Card>
        <Bone width="70%" height={24} />
        <Bone />
        <Bone width="45%" />
      </Card>
      <Card>
        {FACT_WIDTHS.map((width) => (
          <Row key={width} spread>
            <Bone width="25%" />
            <Bone width={width} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
