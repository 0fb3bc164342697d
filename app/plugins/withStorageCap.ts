import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const KEY = 'AsyncStorage_db_size_in_MB';
/** Fits 500 alarms with full 24 h windows. Android's AsyncStorage otherwise stops at 6. */
const CAP_MB = 256;

const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== 'property' || item.key !== KEY),
      { type: 'property', key: KEY, value: String(CAP_MB) },
    ];
    return gradle;
  });

export default withStorageCap;
