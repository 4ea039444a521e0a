import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
// It keeps a reference to process.nextTick, so it must load before renderRouter replaces that with a fake.
import 'socket.io-client';
import { queryClient } from '@/hooks/query/query-client';
import { answerConfirmation } from '@/stores/confirmation-store';
import { selectLanguage } from '@/stores/language-store';
import { resetAccountStores } from '@/stores/persisted-stores';
import { endSession } from '@/stores/session-store';
import { server, startTestSession } from './environment';

configure({ asyncUtilTimeout: 30_000 });

// Responses and socket events arrive over real connections, so React cannot batch their updates in act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => {
  queryClient.clear();
  // A garbage collection timer would keep the Jest worker alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity, retryDelay: 0 });
  resetAccountStores();
  answerConfirmation(false);
  selectLanguage('en');
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

/** Renders the real routes at `path`. Give the server its handlers first. */
export function renderApp(path = '/', { isSignedIn = true } = {}) {
  if (isSignedIn) startTestSession();
  else endSession();
  const result = renderRouter('./src/app', { initialUrl: path });
  // renderRouter enables fake timers, with which requests to the server would not finish.
  jest.useRealTimers();
  return result;
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}

export function setInForeground(isInForeground) {
  act(() => focusManager.setFocused(isInForeground));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForSocket() {
  return waitFor(() => expect(server.getSocketCount()).toBe(1));
}
