/** Shortens `text` to `maxLength` code points, ending with an ellipsis. A surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  if (codePoints.length <= maxLength) return text;
  const keptText = codePoints.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}
