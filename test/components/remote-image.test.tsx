import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RemoteImage } from '@/components/core/RemoteImage';

jest.mock('expo-image', () => ({ Image: 'Image' }));

/** Returns the element whose download failed. A retry replaces it. */
function renderFailedImage() {
  render(<RemoteImage testID="image" source={{ uri: 'https://example.com/card.webp' }} />);
  const image = screen.getByTestId('image');
  fireEvent(image, 'error', { error: 'timeout' });
  return image;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));
const isReplaced = (image) => screen.getByTestId('image') !== image;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

it('repeats a failed download after 2 s', () => {
  const image = renderFailedImage();

  advanceTime(1999);
  expect(isReplaced(image)).toBe(false);
  advanceTime(1);
  expect(isReplaced(image)).toBe(true);
});

it('repeats a download that failed offline when the network returns', () => {
  onlineManager.setOnline(false);
  const image = renderFailedImage();

  advanceTime(600_000);
  expect(isReplaced(image)).toBe(false);
  act(() => onlineManager.setOnline(true));
  expect(isReplaced(image)).toBe(true);
});
