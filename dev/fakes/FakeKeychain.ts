import type { Keychain, Tokens } from '../../src/services/keychain';
import type { BackingMap } from './FakeStorage';

export class FakeKeychain implements Keychain {
  isReadable = true;

  constructor(private readonly values: BackingMap<string>) {}

  async readTokens(): Promise<Tokens | null> {
    if (!this.isReadable) {
      throw new Error('The keychain is locked.');
    }
    return JSON.parse(this.values.get('tokens') ?? 'null');
  }

  async writeTokens(tokens: Tokens): Promise<void> {
    this.values.set('tokens', JSON.stringify(tokens));
  }

  async clearTokens(): Promise<void> {
    this.values.delete('tokens');
  }
}
