import type { TestUser } from './users';

/** Returns the request options that name `user` in a `/users/{handle}` path. */
export function getUserParams(user: TestUser) {
  return { params: { path: { handle: user.account.handle ?? '' } } };
}
