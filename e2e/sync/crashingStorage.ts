import type {Keychain, KeyValueStorage} from '../../src/platform/platform';

const SECRET_KEY = 'keychainSecret';

/**
 * One app process's access to `values`, which persist between processes. After
 * the crash, writes neither apply nor resolve, which stops the process's tasks.
 */
export class CrashingStorage implements KeyValueStorage, Keychain {
  writeCountUntilCrash = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  get hasCrashed() {
    return this.writeCountUntilCrash === 0;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  setMany(entries: Record<string, string>) {
    return this.applyWrite(() =>
      Object.entries(entries).forEach(entry => this.values.set(...entry)),
    );
  }

  removeMany(keys: string[]) {
    return this.applyWrite(() => keys.forEach(key => this.values.delete(key)));
  }

  async getSecret() {
    return this.values.get(SECRET_KEY) ?? null;
  }

  setSecret(secret: string) {
    return this.setMany({[SECRET_KEY]: secret});
  }

  removeSecret() {
    return this.removeMany([SECRET_KEY]);
  }

  private applyWrite(write: () => void) {
    if (!this.hasCrashed) {
      write();
      this.writeCountUntilCrash -= 1;
    }
    return this.hasCrashed ? new Promise<void>(() => {}) : Promise.resolve();
  }
}
