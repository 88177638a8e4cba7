/** Changing a stored shape needs a new version and a migration from this one. */
const FORMAT_VERSION = 2;

// These two values have the same shape in every version.
export const USER_ID_KEY = 'v1:userId';
export const THEME_KEY = 'v1:theme';

/** Returns the start of a user's keys. A key continues with `<collection>:<id>`. */
export function getUserKeyPrefix(
  userId: string,
  formatVersion = FORMAT_VERSION,
): string {
  return `v${formatVersion}:${userId}:`;
}

/** Splits a user's key of any format version. Returns null for any other key. */
export function parseUserKey(
  key: string,
): {userId: string; collection: string} | null {
  const [, userId, collection] = /^v\d+:([^:]+):([^:]+):/.exec(key) ?? [];
  return userId && collection ? {userId, collection} : null;
}
