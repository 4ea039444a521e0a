import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { requestConfirmation } from '@/stores/confirmation-store';
import { device } from '../support/environment';
import { pressButton, renderApp } from '../support/render-app';

const queryToggle = () => screen.queryByRole('switch', { name: 'Messages' });

async function openConfirmation() {
  renderApp('/profile');
  await screen.findByRole('switch', { name: 'Messages' });
  const answer = requestConfirmation({ title: 'Continue?', message: 'This is final.', confirmLabel: 'Yes' });
  await screen.findByText('Continue?');
  return { answer };
}

it('hides the screen behind a sheet from screen readers until it closes', async () => {
  renderApp('/profile');

  await pressButton('Language: English');
  expect(queryToggle()).toBeNull();

  await pressButton('Close');
  expect(queryToggle()).toBeOnTheScreen();
});

it('closes a sheet when a notification opens another screen', async () => {
  const releaseBackButton = jest.fn();
  device.interceptBackButton.mockReturnValue(releaseBackButton);
  renderApp('/profile');
  await pressButton('Language: English');
  const [tapNotification] = device.notifications.addTapListener.mock.lastCall;

  act(() => tapNotification('/parent-requests'));

  expect(releaseBackButton).toHaveBeenCalledTimes(1);
});

it('hides the screen behind a confirmation from screen readers', async () => {
  await openConfirmation();

  await waitFor(() => expect(queryToggle()).toBeNull());
});

it('cancels a confirmation on the back button', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { answer } = await openConfirmation();
  const [, pressBackButton] = addBackListener.mock.lastCall;

  act(() => void pressBackButton());

  expect(await answer).toBe(false);
});
