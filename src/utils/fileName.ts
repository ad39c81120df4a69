/** At four UTF-8 bytes a code point, a user's text leaves room under the usual 255-byte limit. */
const MAX_PART_CODE_POINTS = 50;

/** Joins `parts` into a portable file name without an extension: "Spring-Tour-labels". */
export function buildFileBaseName(...parts: string[]): string {
  return parts
    .map((part) => Array.from(part).slice(0, MAX_PART_CODE_POINTS).join(''))
    .flatMap((part) => part.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .join('-');
}
