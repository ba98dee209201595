import type { FakeDisk } from '../fakes/createFakeServices';
import type { BackingMap } from '../fakes/FakeStorage';

function createLocalStorageMap(prefix: string): BackingMap<string> {
  return {
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
  };
}

/** Reads from memory, and writes through to the Cache API. */
async function openFileMap(): Promise<BackingMap<Blob>> {
  const cache = await caches.open('files');
  const blobs = new Map<string, Blob>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    blobs.set(new URL(request.url).pathname.slice(1), await response!.blob());
  }
  return {
    keys: () => blobs.keys(),
    get: path => blobs.get(path),
    set(path, blob) {
      blobs.set(path, blob);
      return cache.put(`/${path}`, new Response(blob));
    },
    delete(path) {
      blobs.delete(path);
      return cache.delete(`/${path}`);
    },
  };
}

export async function openBrowserDisk(): Promise<FakeDisk> {
  return {
    storage: createLocalStorageMap('storage:'),
    keychain: createLocalStorageMap('keychain:'),
    files: await openFileMap(),
  };
}
