const FORMAT_VERSION = 'v1';

export const DEVICE_SCOPE = `${FORMAT_VERSION}/device`;

/** The prefix of an account's storage keys, and the directory of its files. */
export function getAccountScope(accountId: string): string {
  return `${FORMAT_VERSION}/accounts/${accountId}`;
}
