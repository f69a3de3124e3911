import { clamp } from '@lcs/client/clamp';
import { formatDuration } from '@lcs/client/format';
import { RADIUS } from '@lcs/client/tokens';
import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Frame } from '../../services/video/frames';
import { flowing, makeStyles } from '../../theme/theme';

export const STRIP_HEIGHT = 56;
const HANDLE_WIDTH = 14;
/** How far a finger moves before it counts as dragging or as scrolling. */
const SLOP = [-6, 6] as [number, number];
const STEPS: Record<string, number> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

export interface Handle {
  label: string;
  atMs: number;
  /** Which side of its moment it stands on. */
  side: 'before' | 'on' | 'after';
  onMove: (ms: number) => void;
}

interface Props {
  frames: Frame[];
  lengthMs: number;
  /** What lies outside it is dimmed. */
  kept?: { startMs: number; endMs: number };
  handles: Handle[];
}

/** A video's timeline. A touch anywhere moves the nearest handle. It runs left to right in Arabic too. */
export function Filmstrip({ frames, lengthMs, kept, handles }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState(0);
  const xOf = (ms: number): number => (width * ms) / lengthMs;
  const within = (ms: number): number => Math.round(clamp(ms, 0, lengthMs));
  const msAt = (x: number): number => within((lengthMs * (x - HANDLE_WIDTH)) / (width || 1));
  const edgeOf = ({ atMs, side }: Handle): number =>
    xOf(atMs) + HANDLE_WIDTH * { before: 0, on: 0.5, after: 1 }[side];

  function nearestTo(x: number): number {
    const gaps = handles.map((handle) => Math.abs(edgeOf(handle) + HANDLE_WIDTH / 2 - x));
    return gaps.indexOf(Math.min(...gaps));
  }
  function step({ atMs, onMove }: Handle, name: string): void {
    const direction = STEPS[name];
    if (direction) onMove(within(atMs + direction * SECOND_MS));
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(SLOP)
    .failOffsetY([2 * SLOP[0], 2 * SLOP[1]])
    .onBegin(({ x }) => setHeld(nearestTo(x)))
    .onUpdate(({ x }) => handles[held]?.onMove(msAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP[1])
    .onEnd(({ x }) => handles[nearestTo(x)]?.onMove(msAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View {...{ dir: 'ltr' }} style={[styles.target, flowing('ltr')]}>
        <View
          style={styles.strip}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {frames.map((frame, index) => (
            <Image key={index} source={frame} alt="" cachePolicy="none" style={styles.frame} />
          ))}
          {kept && (
            <View style={styles.cover}>
              <View style={[styles.dim, { width: xOf(kept.startMs) }]} />
              <View style={styles.kept} />
              <View style={[styles.dim, { width: width - xOf(kept.endMs) }]} />
            </View>
          )}
        </View>
        {handles.map((handle) => (
          <View
            key={handle.side}
            accessible
            tabIndex={0}
            role="slider"
            aria-label={handle.label}
            aria-valuemin={0}
            aria-valuemax={Math.round(lengthMs / SECOND_MS)}
            aria-valuenow={Math.round(handle.atMs / SECOND_MS)}
            aria-valuetext={formatDuration(handle.atMs / SECOND_MS)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => step(handle, nativeEvent.actionName)}
            {...{ onKeyDown: ({ key }: { key: string }) => step(handle, key) }}
            style={[
              styles.handle,
              styles[handle.side],
              { transform: [{ translateX: edgeOf(handle) }] },
            ]}
          >
            <View style={styles.grip} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { height: STRIP_HEIGHT, flexDirection: 'row' },
  strip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: HANDLE_WIDTH,
    end: HANDLE_WIDTH,
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  frame: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  dim: { backgroundColor: colors.scrim },
  kept: { flex: 1, borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accentFill },
  // Each takes no room, so that all are measured from the strip's left edge.
  handle: {
    width: HANDLE_WIDTH,
    marginEnd: -HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  before: { borderTopStartRadius: RADIUS.control / 2, borderBottomStartRadius: RADIUS.control / 2 },
  on: { borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.card },
  after: { borderTopEndRadius: RADIUS.control / 2, borderBottomEndRadius: RADIUS.control / 2 },
  grip: { width: 2, height: 18, borderRadius: 1, backgroundColor: colors.onAccent },
}));
