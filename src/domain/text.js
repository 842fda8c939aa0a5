/** Returns the number of code points in `text` after trimming. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}
