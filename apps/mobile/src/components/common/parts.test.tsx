import { formatMoney, labelled, metaLine } from '@lcs/client/format';
import { i18n } from '@lcs/client/language';
import { Refusal } from '@lcs/contracts/refusal';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { OfflineStrip } from './Loaded';
import { Text } from './Text';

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
