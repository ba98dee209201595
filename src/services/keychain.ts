export interface Tokens {
  access: string;
  refresh: string;
}

export interface Keychain {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
