import type { ConfigPlugin } from 'expo/config-plugins';

/**
 * Hands the proxy's address to the app, and stops a build whose every fetch would fail. Read from
 * `process.env` in the app instead, it could be an earlier build's, kept in Metro's cache.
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
  // Expo reads the config each time that it bundles, with this set for a release.
  if (process.env.NODE_ENV === 'production' && new URL(address).protocol !== 'https:') {
    refuse('a release build cannot use plain HTTP. Give the proxy an https:// address');
  }
  return { ...config, extra: { ...config.extra, proxyUrl: address } };
};

export default withSecureProxy;
