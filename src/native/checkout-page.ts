import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Shows `checkoutUrl` in the system's in-app browser. Resolves when the user closes it or the
 * server's return page links back to the Upgrade screen.
 *
 * On Android `openBrowserAsync` resolves as soon as the page opens, whereas an auth session waits
 * on both platforms. An ephemeral session avoids the iOS prompt about signing in.
 */
export async function openCheckoutPage(checkoutUrl: string): Promise<void> {
  await openAuthSessionAsync(checkoutUrl, createURL('upgrade'), { preferEphemeralSession: true });
}
