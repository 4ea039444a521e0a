import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { endSession } from '@/stores/session-store';
import { device, server, startTestSession } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildUser, MY_USER_ID } from '../support/fixtures';
import { pressButton, renderApp } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const SHARE_URL = 'https://example.com/share/token';

describe('share sheet', () => {
  const ownChicken = buildChicken({ owner: buildUser({ id: MY_USER_ID }) });

  async function openShareSheet(chicken, url) {
    server.handleRequest('getChicken', () => chicken);
    server.handleRequest('getShareLink', () => ({ url }));
    renderApp(`/chicken/${chicken.id}`);
    await pressButton('Share');
  }

  it('keeps the link off and shows the error when enabling fails', async () => {
    server.handleRequest('enableShareLink', failWith(503, 'service_unavailable'));
    await openShareSheet(ownChicken, null);

    await pressButton('Turn on public link');

    expect(await screen.findByText(/KaiNgam is unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('Public link is off')).toBeOnTheScreen();
  });

  it('copies the link', async () => {
    await openShareSheet(ownChicken, SHARE_URL);

    await pressButton('Copy');

    await screen.findByText('Link copied');
    expect(setStringAsync).toHaveBeenCalledWith(SHARE_URL);
  });

  it('lets the owner revoke the link of a draft', async () => {
    await openShareSheet({ ...ownChicken, status: 'draft' }, SHARE_URL);

    await pressButton('Turn off public link');
    await pressButton('Turn off');

    await waitFor(() => expect(server.getRequests('revokeShareLink')).toHaveLength(1));
  });

  it('lets another user send the link but not revoke it', async () => {
    await openShareSheet(buildChicken(), SHARE_URL);

    await pressButton('Send link');

    expect(device.shareText).toHaveBeenCalledWith(`See Khamin (Betong) on KaiNgam ${SHARE_URL}`);
    expect(screen.queryByRole('button', { name: 'Turn off public link' })).toBeNull();
  });
});

describe('chicken link while signed out', () => {
  // expo-router's testing library replaces this module.
  const linking = jest.requireMock('expo-linking');
  const chicken = buildChicken();
  const url = `kaingam://chicken/${chicken.id}`;

  async function signIn() {
    await screen.findByText('Sign in or create an account');
    act(startTestSession);
  }

  beforeEach(() => server.handleRequest('getChicken', () => chicken));

  it('opens a link that arrived on the sign-in screen', async () => {
    const addEventListener = jest.spyOn(linking, 'addEventListener');
    const app = renderApp('/', { isSignedIn: false });
    await screen.findByText('Sign in or create an account');

    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
    await signIn();

    await waitFor(() => expect(app.getPathname()).toBe(`/chicken/${chicken.id}`));
  });

  it('opens a link that arrived before a restart', async () => {
    const getLinkingURL = jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);
    const firstLaunch = renderApp(`/chicken/${chicken.id}`, { isSignedIn: false });
    await screen.findByText('Sign in or create an account');
    await waitFor(async () => expect(await AsyncStorage.getItem('pending-link')).toContain(chicken.id));
    firstLaunch.unmount();
    getLinkingURL.mockReturnValue(null);

    const app = renderApp('/', { isSignedIn: false });
    await signIn();

    await waitFor(() => expect(app.getPathname()).toBe(`/chicken/${chicken.id}`));
  });

  it('opens the launch link after the first sign-in only', async () => {
    jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);
    const app = renderApp(`/chicken/${chicken.id}`, { isSignedIn: false });
    await signIn();
    await waitFor(() => expect(app.getPathname()).toBe(`/chicken/${chicken.id}`));

    act(endSession);
    await signIn();

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(app.getPathname()).toBe('/');
  });
});
