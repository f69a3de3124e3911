import { i18n } from '@lcs/client/language';
import { videoCut } from '@lcs/contracts/api/uploads';
import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import fc from 'fast-check';
import { useVideoDraft } from '../../api/upload/draft';
import { cutToSend, keptPart, moveEnd } from './cut.model';
import { VideoEditor } from './VideoEditor';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('react-native-compressor', () => ({}));

const LENGTH_MS = 190_000;
const editor = () => <VideoEditor uri="file:///clip.mp4" lengthMs={LENGTH_MS} />;
let player, listeners;

const emit = (name, event) => act(async () => listeners[name](event));
function nudge(name, actionName, times) {
  for (let step = 0; step < times; step++)
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
}

beforeEach(() => {
  listeners = {};
  player = {
    pause: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => []),
    addListener: (name, listener) => ((listeners[name] = listener), { remove() {} }),
  };
  useVideoPlayer.mockReturnValue(player);
  useIsFocused.mockReturnValue(true);
  useVideoDraft.setState({}, true);
  render(editor());
});

it('pauses when another screen covers it, and says when the phone cannot play the clip', async () => {
  expect(player.pause).not.toHaveBeenCalled();
  useIsFocused.mockReturnValue(false);
  screen.rerender(editor());
  expect(player.pause).toHaveBeenCalled();
  await emit('statusChange', { status: 'error' });
  expect(screen.getByText(i18n.t('upload.noPreview'))).toBeVisible();
});

it('lets a screen reader choose 3 minutes of a 3:10 clip, and a cover inside them', async () => {
  await emit('statusChange', { status: 'readyToPlay' });
  expect(player.generateThumbnailsAsync).toHaveBeenCalledTimes(1);
  nudge('End', 'increment', 4);
  expect(screen.getByText(/0:04.*3:04.*3:00/)).toBeVisible();
  fireEvent.press(screen.getByRole('radio', { name: 'Cover' }));
  nudge('Cover', 'increment', 2);
  expect(player.currentTime).toBe(6);
  expect(cutToSend(LENGTH_MS, useVideoDraft.getState().cut)).toEqual({
    trim: { startMs: 4000, endMs: 184_000 },
    coverMs: 2000,
  });

  player.playing = true;
  await emit('timeUpdate', { currentTime: 184.2 });
  expect(player.currentTime).toBe(4);
});

it('sends no trim for a whole video, or one whose length is unknown', () => {
  expect([cutToSend(180_600), cutToSend(0)]).toEqual([{}, {}]);
});

it('makes only cuts that the server takes, however the handles are dragged', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const drags = fc.array(fc.tuple(fc.constantFrom('startMs', 'endMs'), share));
  fc.assert(
    fc.property(fc.integer({ min: 1001, max: 900_000 }), drags, share, (length, moves, cover) => {
      const trim = moves.reduce(
        (kept, [end, at]) => moveEnd(kept, end, Math.round(at * length)),
        keptPart(length),
      );
      const sent = videoCut.parse(cutToSend(length, { trim, coverMs: Math.round(cover * length) }));
      expect(trim.endMs).toBeLessThanOrEqual(length);
      expect(sent.coverMs).toBeLessThanOrEqual(trim.endMs - trim.startMs);
    }),
    { seed: 1 },
  );
});
