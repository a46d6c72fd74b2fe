/**
 * Returns the FNV-1a hash of `token`, shortened to 30 bits so that V8 stores it unboxed.
 * The indexes hold hashes because they take less memory than strings and compare faster.
 */
export function hashToken(token: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < token.length; index += 1) {
    hash = Math.imul(hash ^ token.charCodeAt(index), 0x01000193);
  }
  return hash >>> 2;
}
