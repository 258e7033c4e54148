/** Everything of a phone that outlives the app's process. */
export interface PhoneStorage {
  /** iOS changes it on an app update. */
  rootUri: string;
  freeBytes: number;
  isKeychainLocked: boolean;
  /** By relative name, or by temporary URI. */
  files: Map<string, Uint8Array>;
  secrets: Map<string, string>;
  values: Map<string, string>;
  /** Serialized LokiJS databases, by name. */
  databases: Map<string, string>;
}

export const createPhoneStorage = (): PhoneStorage => ({
  rootUri: 'file:///documents/',
  freeBytes: 10_000_000_000,
  isKeychainLocked: false,
  files: new Map(),
  secrets: new Map(),
  values: new Map(),
  databases: new Map(),
});

export const copyPhoneStorage = (storage: PhoneStorage): PhoneStorage => ({
  ...storage,
  files: new Map(storage.files),
  secrets: new Map(storage.secrets),
  values: new Map(storage.values),
  databases: new Map(storage.databases),
});
