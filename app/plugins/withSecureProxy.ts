import type { ConfigPlugin } from 'expo/config-plugins';

/**
 * Stops a build whose every fetch would fail. Expo reads the config each time that it bundles, with
 * NODE_ENV set to production for a release, and only a development build may use plain HTTP.
 */
const withSecureProxy: ConfigPlugin = (config) => {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim();
  if (!address) return config;
  const refuse = (reason: string): never => {
    throw new Error(`EXPO_PUBLIC_API_URL is "${address}", but ${reason}.`);
  };
  if (!/^https?:\/\/[^?#]+$/i.test(address) || !URL.canParse(address)) {
    refuse('it must be a whole address with no query, such as https://prices.example.com');
  }
  if (process.env.NODE_ENV === 'production' && new URL(address).protocol !== 'https:') {
    refuse('a release build cannot use plain HTTP. Give the proxy an https:// address');
  }
  return config;
};

export default withSecureProxy;
