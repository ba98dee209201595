import type { Keychain, Tokens } from '../services/keychain';

/** Keeps the tokens in memory, so that a request does not wait for decryption. */
export function createTokenStore(keychain: Keychain): Keychain {
  let cachedTokens: Promise<Tokens | null> | undefined;
  return {
    readTokens() {
      cachedTokens ??= keychain.readTokens().catch(error => {
        // The keychain is unreadable before the first unlock; the next request tries again.
        cachedTokens = undefined;
        throw error;
      });
      return cachedTokens;
    },
    writeTokens(tokens) {
      cachedTokens = Promise.resolve(tokens);
      return keychain.writeTokens(tokens);
    },
    clearTokens() {
      cachedTokens = Promise.resolve(null);
      return keychain.clearTokens();
    },
  };
}
