import type { Storage } from '../../services/storage';
import type { StoredSlices } from './slice';

// SQLite on older Android versions allows 999 variables per statement.
const KEYS_PER_BATCH = 500;

async function listKeyBatches(storage: Storage, scope: string): Promise<string[][]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(`${scope}/`));
  const batches = [];
  while (keys.length > 0) {
    batches.push(keys.splice(0, KEYS_PER_BATCH));
  }
  return batches;
}

export async function readScope(storage: Storage, scope: string): Promise<StoredSlices> {
  const slices: StoredSlices = {};
  for (const keys of await listKeyBatches(storage, scope)) {
    for (const [key, value] of Object.entries(await storage.getMany(keys))) {
      const [sliceName, ...propertyParts] = key.slice(scope.length + 1).split('/');
      // An empty value marks a property whose removal was interrupted.
      if (sliceName && value) {
        slices[sliceName] ??= {};
        slices[sliceName][propertyParts.join('/')] = JSON.parse(value);
      }
    }
  }
  return slices;
}

export async function removeScope(storage: Storage, scope: string): Promise<void> {
  for (const keys of await listKeyBatches(storage, scope)) {
    await storage.removeMany(keys);
  }
}
