export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;

/** Counts as the server does: code points, without surrounding white space. Negative when over. */
export function countRemainingCharacters(text: string, maxLength: number): number {
  return maxLength - [...text.trim()].length;
}
