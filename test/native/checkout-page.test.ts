import nativeModule from 'expo-web-browser/build/ExpoWebBrowser';
import { AppState, Platform } from 'react-native';

import { openCheckoutPage } from '../../src/native/checkout-page';

// `createURL` reads the scheme from the app's manifest, which Jest lacks.
jest.mock('expo-linking', () => ({ createURL: (path) => `obd-gear-indicator://${path}` }));

/** Makes the native module behave as its source does. Returns a function that closes the page. */
function installFakeBrowser() {
  if (Platform.OS === 'android') {
    nativeModule.openBrowserAsync = async () => ({ type: 'opened' });
    return () => AppState.addEventListener.mock.lastCall[1]('active');
  }
  let resolveSession;
  nativeModule.openAuthSessionAsync = () => new Promise((resolve) => (resolveSession = resolve));
  return () => resolveSession({ type: 'cancel' });
}

test('the promise resolves when the page closes, not when it opens', async () => {
  const closePage = installFakeBrowser();
  const events = [];
  const page = openCheckoutPage('https://checkout.example').then(() => events.push('resolved'));
  await new Promise((resolve) => setTimeout(resolve));

  events.push('closed');
  closePage();
  await page;

  expect(events).toEqual(['closed', 'resolved']);
});
