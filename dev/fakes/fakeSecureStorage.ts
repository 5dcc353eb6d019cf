import type { SecureStorage } from "../../src/core/platform/SecureStorage";
import type { KeyValueStore } from "./KeyValueStore";

export function createFakeSecureStorage(
  secrets: KeyValueStore<string>,
): SecureStorage {
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    async setSecret(key, value) {
      await secrets.set(key, value);
    },
    async deleteSecret(key) {
      await secrets.delete(key);
    },
  };
}
