/** Changing a stored shape needs a new version and a migration from this one. */
const FORMAT_VERSION = 'v1';

export const USER_ID_KEY = `${FORMAT_VERSION}:userId`;
export const THEME_KEY = `${FORMAT_VERSION}:theme`;

export function getUserKeyPrefix(userId: string): string {
  return `${FORMAT_VERSION}:${userId}:`;
}
