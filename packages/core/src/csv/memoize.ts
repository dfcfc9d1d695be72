/** Caches by cell text. A sheet repeats most of its values, so each distinct one is parsed once. */
export function memoizeByText<Result>(parseText: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      result = parseText(text);
      results.set(text, result);
    }
    return result;
  };
}
