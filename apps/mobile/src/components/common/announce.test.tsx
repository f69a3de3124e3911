import { Refusal } from '@lcs/contracts/refusal';
import { render } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { asAndroid } from '../../testing/phone';
import { Field } from '../forms/Field';
import { Banner } from './Banner';
import { FailedPlacard } from './Placard';
import { toastError } from './toasts';

const spoken = (AccessibilityInfo.announceForAccessibilityWithOptions = jest.fn());
const OFFLINE = new Refusal('unreachable');

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['a field', <Field key="" label="Amount" error="Too much" />, /Amount.*Too much/],
  ['a banner', <Banner key="" tone="red" text="Wrong PIN" />, /Wrong PIN/],
  ['a screen', <FailedPlacard key="" error={OFFLINE} />, /connect/],
])('has VoiceOver say the error of %s, once', (_name, element, words) => {
  render(element).rerender(cloneElement(element));
  expect(spoken.mock.calls).toEqual([[expect.stringMatching(words), { queue: true }]]);
});

it('leaves a live region to TalkBack, and tells it only of a toast', () => {
  asAndroid();
  render(<Banner tone="red" text="Wrong PIN" />);
  toastError(OFFLINE);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/connect/)],
  ]);
});
