import type { AsyncStorage } from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../ports/Storage';

const ignore = (): void => undefined;

/** The store as the query cache wants it. A list that cannot be cached is just fetched again. */
export function cacheStorage(store: KeyValueStore): AsyncStorage {
  return {
    getItem: async (key) => (await store.multiGet([key]))[0]?.[1],
    setItem: (key, text) => store.multiSet([[key, text]]).catch(ignore),
    removeItem: (key) => store.multiRemove([key]).catch(ignore),
  };
}
