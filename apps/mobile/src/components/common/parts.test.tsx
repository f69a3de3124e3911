import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { formatMoney, labelled, metaLine } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import { queryClient, useListedRecord } from '@lcs/client/queries';
import { Refusal } from '@lcs/contracts/refusal';
import { NavigationContext } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { forgetSession } from '../../context/session';
import { asAndroid } from '../../testing/phone';
import { answerCalls, renderInApp } from '../../testing/render';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';
import { ListRow } from '../list/ListRow';
import { NextPage } from '../list/NextPage';
import { useSlidingBar } from '../list/useSlidingBar';
import { OfflineStrip } from './Loaded';
import { Photo } from '../media/Photo';
import { confirm } from './confirm';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { VisibilityBanner } from './VisibilityBanner';

afterEach(() => jest.restoreAllMocks());

function shown(text, variant = 'body') {
  renderInApp(<Text variant={variant}>{text}</Text>);
  return screen.getByText(text);
}

describe('text in the other script', () => {
  it('reads in its own direction, and lines up at its own edge once it is a paragraph', () => {
    const text = shown('مرحبًا بكم');
    expect(text).toHaveStyle({ writingDirection: 'rtl', textAlign: 'left' });
    fireEvent(text, 'textLayout', { nativeEvent: { lines: [{}, {}] } });
    expect(text).toHaveStyle({ textAlign: 'right' });
  });

  it.each([
    ['a sentence', () => i18n.t('home.greeting', { name: 'سلمى' }), 'Hello, \u2068سلمى\u2069'],
    ['a label', () => labelled('You', 'نعم!'), 'You: \u2068نعم!\u2069'],
    ['a meta line', () => metaLine('سلمى', '14:05'), '\u200E\u2068سلمى\u2069 · 14:05'],
  ])('does not turn %s around it', (_name, write, expected) => {
    expect(write()).toBe(expected);
    expect(shown(expected)).toHaveStyle({ writingDirection: 'ltr' });
  });
});

it('shrinks a large amount, and limits its growth, rather than break it', () => {
  const small = shown(formatMoney(40_000), 'amount');
  expect(small.props.maxFontSizeMultiplier).toBe(2);
  const large = shown(formatMoney(123_456_789_012_345), 'display');
  expect(large.props.maxFontSizeMultiplier).toBe(1);
  expect(large).toHaveStyle({ fontSize: 26 });
});

it('says "No connection" over cached rows only when there is none', () => {
  const query = { data: [], error: new Refusal('server_error'), dataUpdatedAt: 0 };
  renderInApp(<OfflineStrip query={query} />);
  expect(screen.getByText(/^Could not refresh/)).toBeVisible();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/^No connection/)).toBeVisible();
  act(() => onlineManager.setOnline(true));
});

it('opens a record offline as its list last saw it, over an older copy of its own', async () => {
  answerCalls({});
  const [list, record] = [{ path: '/things' }, { method: 'GET', path: '/things/:id' }];
  const own = [record.path, { params: { id: 'a' } }];
  queryClient.setQueryData(own, { id: 'a', status: 'requested' }, { updatedAt: 1 });
  const pages = [{ items: [{ id: 'a', status: 'ready' }] }];
  queryClient.setQueryData([list.path, {}], { pages }, { updatedAt: 2 });
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(() => ({ ...useListedRecord(record, 'a', list) }), { wrapper });
  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'unreachable' }));
  expect(result.current.data.status).toBe('ready');
});

it('caches a private picture under its address without the signature', () => {
  render(<Photo url="https://lcs.test/media/1?signature=a" />);
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: 'https://lcs.test/media/1?signature=a',
    cacheKey: 'https://lcs.test/media/1',
  });
});

it('takes a question as declined once another replaces it, or the user is signed out', async () => {
  const answers = ['Delete?', 'Block?'].map((title) => confirm({ title, action: 'Yes' }));
  await forgetSession();
  expect(await Promise.all(answers)).toEqual([false, false]);
});

it('gives a row more lines once text is enlarged', () => {
  const linesAt = (fontScale) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 640, scale: 2, fontScale });
    render(<ListRow title="Salma" titleLines={1} />);
    return screen.getByText('Salma').props.numberOfLines;
  };
  expect([linesAt(1), linesAt(2)]).toEqual([1, 2]);
});

it("offers a list's failed next page again, at its foot only", () => {
  const fetchNextPage = jest.fn();
  const error = new Refusal('unreachable');
  const query = { data: [], dataUpdatedAt: 1, isFetchNextPageError: true, error, fetchNextPage };
  render(
    <>
      <OfflineStrip query={query} />
      <NextPage query={query} />
    </>,
  );
  fireEvent.press(screen.getByText('Retry'));
  expect(fetchNextPage).toHaveBeenCalled();
});

it('tells an author why a post is out of sight, and links to the decision once there is one', async () => {
  const shownFor = async (visibility) => {
    await renderInApp(<VisibilityBanner visibility={visibility} />);
    return [/Only you can see/, 'Details'].map((text) => screen.queryByText(text) !== null);
  };
  expect(await shownFor('live')).toEqual([false, false]);
  expect(await shownFor('hidden')).toEqual([true, false]);
  expect(await shownFor('removed')).toEqual([true, true]);
});

it("slides a list's controls away on reading on, and back on scrolling back", () => {
  const { result } = renderHook(useSlidingBar);
  act(() => result.current.setHeight(150));
  const isAwayAt = (y) => {
    const sizes = { contentSize: { height: 1800 }, layoutMeasurement: { height: 800 } };
    act(() => result.current.onScroll({ nativeEvent: { contentOffset: { y }, ...sizes } }));
    return result.current.isAway;
  };
  // Near the top, further down, a tremble, a bounce at the end and its rebound, then back up.
  expect([100, 400, 395, 1080, 1000, 900].map(isAwayAt)).toEqual([
    false,
    true,
    true,
    true,
    true,
    false,
  ]);
});

it("keeps a screen above Android's keyboard, even one that opens under it", () => {
  asAndroid();
  const keyboard = (event) =>
    act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));
  keyboard('keyboardDidShow');
  render(
    <SafeAreaInsetsContext value={{ top: 24, bottom: 48 }}>
      <KeyboardSafeView testID="page" spare={0} />
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 348 });
  keyboard('keyboardDidHide');
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 0 });
});

describe('a sheet', () => {
  const library = () => screen.UNSAFE_getByType(BottomSheetModal);
  const onClose = jest.fn();
  const sheet = (visible, children) => (
    <Sheet visible={visible} title="Gift" onClose={onClose}>
      {children}
    </Sheet>
  );
  beforeEach(() => onClose.mockClear());

  it('waits to have appeared before it leaves', () => {
    const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
    render(sheet(true));
    screen.rerender(sheet(false));
    expect(dismiss).not.toHaveBeenCalled();
    act(() => library().props.onChange(0));
    expect(dismiss).toHaveBeenCalled();
  });

  it('opens again when it is wanted while still closing', () => {
    const present = jest.spyOn(BottomSheetModal.prototype, 'present');
    render(sheet(true));
    act(() => library().props.onChange(0));
    screen.rerender(sheet(false));
    screen.rerender(sheet(true));
    act(() => library().props.onDismiss());
    expect(present).toHaveBeenCalledTimes(2);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes when another screen covers its own', () => {
    const addListener = jest.fn();
    render(<NavigationContext value={{ addListener }}>{sheet(true)}</NavigationContext>);
    const [event, leave] = addListener.mock.lastCall;
    leave();
    expect([event, onClose.mock.calls.length]).toEqual(['blur', 1]);
  });

  it('shows a failure, and leaves the app running, when its content cannot be drawn', () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function Broken() {
      throw new Error('Unexpected reply');
    }
    render(sheet(true, <Broken />));
    expect(screen.getByText('This did not load')).toBeVisible();
  });
});
