import { queryClient } from '@lcs/client/queries';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { useState } from 'react';
import { dropVideos } from '../../api/videos/cache';
import { reportWatching } from '../../api/videos/reactions';
import { usePreferences } from '../../context/preferences';
import { useLink } from '../../services/network';
import { renderInApp } from '../../testing/render';
import { withSentReplies } from './comments/thread.model';
import { Clip } from './player/Clip';
import { useCue, usePlayback } from './player/players';
import { doubtAfter, FIRST_DOUBT, PATIENCE_MS, PROBE } from './player/quality.model';
import { forgetResume } from './player/resume';
import { fitOf, inRowsOf, placeIn, shortCount } from './videos.model';

jest.mock('../../api/videos/reactions', () => ({ reportWatching: jest.fn() }));
jest.mock('expo-video', () => ({
  VideoView: (props) =>
    require('react').createElement('VideoView', { ...props, testID: 'picture' }),
  createVideoPlayer: jest.fn(() => ({
    currentTime: 0,
    bufferedPosition: 0,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    async replaceAsync(source) {
      Object.assign(this, { uri: source?.uri, currentTime: 0 });
    },
    addListener(_event, listener) {
      this.report = listener;
      return { remove: () => undefined };
    },
  })),
}));

const players = () => createVideoPlayer.mock.results.map(({ value }) => value);
const playing = () => players().filter((player) => player.playing);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function videoAt(id) {
  const renditions = [360, 720].map((width) => ({
    url: `/${id}/${width}`,
    width,
    height: 2 * width,
  }));
  return { id: String(id), status: 'live', durationSec: 30, renditions };
}

/** Shows clips as the feed does, and returns a way to move among them. */
function openClips() {
  let setView;
  function Clips() {
    const [{ ids, active, mayPlay }, set] = useState({ ids: [] });
    setView = set;
    return ids.map((id) => (
      <Clip
        key={id}
        video={videoAt(id)}
        fit="cover"
        isActive={id === active}
        mayPlay={mayPlay}
        onSettled={() => undefined}
      />
    ));
  }
  renderInApp(<Clips />);
  return async (ids, active, mayPlay = true) => {
    act(() => setView({ ids, active, mayPlay }));
    await pass(1);
  };
}

describe('on a phone', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    usePlayback.setState({ doubt: FIRST_DOUBT });
    usePreferences.setState({ dataSaver: false });
    useLink.setState({ isCellular: false });
    forgetResume();
    reportWatching.mockClear();
  });
  afterEach(() => jest.useRealTimers());

  test('three players serve ten swipes; one plays, and none in the background or after leaving', async () => {
    const show = openClips();
    for (let id = 1; id <= 10; id++) {
      await show([id - 1, id, id + 1], id);
      expect(playing()).toMatchObject([{ uri: `/${id}/360` }]);
    }
    await show([9, 10, 11], 10, false);
    expect(playing()).toEqual([]);
    await show([]);
    expect(players().map(({ uri }) => uri)).toEqual([undefined, undefined, undefined]);
  });

  test('a swipe starts its clip and stops the last before anything is drawn', async () => {
    const show = openClips();
    await show([1, 2], 1);
    const uris = () => playing().map(({ uri }) => uri);
    useCue.setState({ pageId: '2' });
    expect(uris()).toEqual(['/2/360']);
    useCue.setState({ pageId: '1' });
    expect(uris()).toEqual(['/1/360']);
  });

  test('a clip that failed while it waited is tried again when it is reached', async () => {
    const show = openClips();
    await show([1, 2], 1);
    act(() =>
      players()
        .find(({ uri }) => uri === '/2/360')
        .report({ status: 'error' }),
    );
    await show([1, 2], 2);
    await pass(1);
    expect(screen.getAllByRole('slider')).toHaveLength(1);
    expect(playing()).toMatchObject([{ uri: '/2/360' }]);
  });

  test('a quick load earns the large rendition, and a stall gives it up where it had got to', async () => {
    const show = openClips();
    await show([1], 1);
    playing()[0].bufferedPosition = 10;
    await pass(PROBE.withinMs);
    await show([2], 2);
    expect(playing()).toMatchObject([{ uri: '/2/720' }]);

    playing()[0].currentTime = 7;
    await pass(PATIENCE_MS);
    await pass(1);
    expect(playing()).toMatchObject([{ uri: '/2/360', currentTime: 7 }]);
  });

  test('on a cellular link the saver is on, and fetches further ahead only as a clip is watched', async () => {
    usePlayback.setState({ doubt: 0 });
    useLink.setState({ isCellular: true });
    const show = openClips();
    await show([1], 1);
    const [player] = playing();
    expect(player).toMatchObject({
      uri: '/1/360',
      bufferOptions: { preferredForwardBufferDuration: 1 },
    });
    player.currentTime = 20;
    await pass(20_000);
    expect(player.bufferOptions.preferredForwardBufferDuration).toBe(5);
  });

  test('the time watched is sent once it is a view, and on leaving, even for a skip', async () => {
    const show = openClips();
    for (const [id, ms] of [
      [21, 3000],
      [22, 500],
    ]) {
      await show([id], id);
      fireEvent(screen.getByTestId('picture'), 'firstFrameRender');
      await pass(ms);
    }
    await show([]);
    expect(reportWatching.mock.calls).toEqual([
      ['21', 2000],
      ['21', 3000],
      ['22', 500],
    ]);
  });

  test('a clip that keeps up stays large, unless the data saver is on', async () => {
    usePlayback.setState({ doubt: 0 });
    const show = openClips();
    await show([1], 1);
    fireEvent(screen.getByTestId('picture'), 'firstFrameRender');
    await pass(PATIENCE_MS);
    expect(playing()).toMatchObject([{ uri: '/1/720' }]);
    act(() => usePreferences.setState({ dataSaver: true }));
    await show([2], 2);
    expect(playing()).toMatchObject([{ uri: '/2/360' }]);
  });
});

test('a reply that was just sent shows once, beneath what it answers, whichever pages are loaded', () => {
  const [a, b, mine] = ['a', 'b', 'mine'].map((id) => ({ id, parentId: 'head' }));
  expect(withSentReplies('head', [a, b], [{ reply: mine, answeredId: 'head' }])).toEqual([
    mine,
    a,
    b,
  ]);
  expect(withSentReplies('head', [a, b, mine], [{ reply: mine, answeredId: 'a' }])).toEqual([
    a,
    mine,
    b,
  ]);
  expect(withSentReplies('other', [], [{ reply: mine, answeredId: 'a' }])).toEqual([]);
});

test('after a stall, one quick load is not enough', () => {
  expect(doubtAfter(doubtAfter(0, 'stalled'), 'quick')).toBeGreaterThan(0);
});

test('the watched video keeps the screen as others go, and the next takes over when it goes', () => {
  const [a, b, c] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  expect(placeIn([b, c], { id: 'b', index: 1 })).toEqual({ id: 'b', index: 0 });
  expect(placeIn([a, c], { id: 'b', index: 1 })).toMatchObject({ id: 'c', index: 1 });
  expect(placeIn([a, b], { id: 'c', index: 2 })).toMatchObject({ id: 'b', index: 1 });
});

test('an undone mute puts the videos back, and the watched one has the screen again', () => {
  const items = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
  const key = ['/videos', 'visit'];
  queryClient.setQueryData(key, { pages: [{ items }] });
  const shown = () => queryClient.getQueryData(key).pages[0].items;
  const putBack = dropVideos(({ id }) => id === 'a' || id === 'c');
  const place = placeIn(shown(), { id: 'c', index: 2 });
  expect(place.id).toBe('d');
  putBack();
  putBack();
  expect(shown()).toEqual(items);
  expect(placeIn(shown(), place)).toEqual({ id: 'c', index: 2 });
  queryClient.clear();
});

test('an upright video fills the screen, and a wide one is shown whole', () => {
  const fit = (width, height) =>
    fitOf({ renditions: [{ width, height }] }, { width: 390, height: 788 });
  expect([fit(360, 640), fit(640, 360), fit(480, 480)]).toEqual(['cover', 'contain', 'contain']);
});

test('counts shorten without rounding up', () => {
  expect([999, 1250, 12_900, 999_999, 2_000_000].map(shortCount)).toEqual([
    { value: 999 },
    { value: 1.2, unit: 'thousands' },
    { value: 12, unit: 'thousands' },
    { value: 999, unit: 'thousands' },
    { value: 2, unit: 'millions' },
  ]);
});

test('a grid keeps its last short row', () => {
  expect(inRowsOf(3, [1, 2, 3, 4]).map(({ items }) => items)).toEqual([[1, 2, 3], [4]]);
});
