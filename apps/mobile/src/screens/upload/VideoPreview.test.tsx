import { i18n } from '@lcs/client/language';
import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { VideoPreview } from './VideoPreview';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

it('pauses when another screen covers it, and says when the phone cannot play the clip', () => {
  const player = { pause: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };
  useVideoPlayer.mockReturnValue(player);
  useIsFocused.mockReturnValue(true);
  render(<VideoPreview uri="file:///clip.mp4" />);
  expect(player.pause).not.toHaveBeenCalled();
  useIsFocused.mockReturnValue(false);
  screen.rerender(<VideoPreview uri="file:///clip.mp4" />);
  expect(player.pause).toHaveBeenCalled();

  act(() => player.addListener.mock.lastCall[1]({ status: 'error' }));
  expect(screen.getByText(i18n.t('upload.noPreview'))).toBeVisible();
});
