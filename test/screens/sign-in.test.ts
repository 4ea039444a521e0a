import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device, server, TOKENS } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildAccount, buildAppConfig } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/render-app';

async function requestCode() {
  const app = renderApp('/', { isSignedIn: false });
  await typeText('Phone number', '081 234 5678');
  await pressButton('Send code');
  return app;
}

beforeEach(() => server.handleRequest('verifyCode', () => TOKENS));

it('opens Discover for an account with a profile', async () => {
  await requestCode();

  await typeText('Verification code', '123456');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

it('opens onboarding for an account without a profile', async () => {
  server.handleRequest('getAccount', () => buildAccount({ profile: null }));
  await requestCode();

  await typeText('Verification code', '123456');

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('keeps the tokens in secure storage', async () => {
  await requestCode();

  await typeText('Verification code', '123456');

  await waitFor(async () =>
    expect(await device.secureStorage.getItem('session')).toContain(TOKENS.refreshToken),
  );
});

it('sends a pasted code with Thai digits and spaces as six digits', async () => {
  await requestCode();

  await typeText('Verification code', '๑๒๓ ๔๕๖');

  await waitFor(() => expect(server.getRequests('verifyCode')[0].body.code).toBe('123456'));
});

it('shows a wrong code inline, with a retry button', async () => {
  server.handleRequest('verifyCode', failWith(400, 'code_invalid'));
  await requestCode();

  await typeText('Verification code', '000000');

  expect(await screen.findByText('Wrong code. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('counts down before it offers a resend', async () => {
  await requestCode();

  expect(await screen.findByText(/Resend in \d+ s/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

it('accepts an earlier code when a new one is refused by the rate limit', async () => {
  server.handleRequest('requestCode', failWith(429, 'rate_limited', { retryAfterSec: 40 }));
  await requestCode();

  await pressButton('I already have a code');
  await typeText('Verification code', '123456');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

it('keeps the number and offers a retry when the code cannot be delivered', async () => {
  server.handleRequest('requestCode', failWith(502, 'code_delivery_failed'));

  await requestCode();

  expect(await screen.findByText('We couldn’t send the code. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('081 234 5678');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('offers only e-mail when the server has no SMS gateway', async () => {
  server.handleRequest('getAppConfig', () => buildAppConfig({ signInMethods: ['email'] }));

  renderApp('/', { isSignedIn: false });

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(screen.queryByText('Phone number')).toBeNull();
});

it('requests the code in the language selected on the screen', async () => {
  renderApp('/', { isSignedIn: false });
  fireEvent.press(await screen.findByText('ไทย'));

  await typeText('เบอร์โทรศัพท์', '0812345678');
  await pressButton('ขอรหัสยืนยัน');

  await waitFor(() => expect(server.getRequests('requestCode')[0].body.language).toBe('th'));
});
