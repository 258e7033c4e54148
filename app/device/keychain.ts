/** Secret storage. Items outlive an uninstall on iOS but not on Android. */
export interface Keychain {
  /** Resolves to null if `key` is absent, and rejects if the keychain is unreadable. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
