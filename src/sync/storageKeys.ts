export const DEVICE_ID_KEY = 'device/id';

/** Every key that holds a user's data starts with this prefix, which sign-out removes. */
export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}
