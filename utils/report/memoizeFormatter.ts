/** Caches the text for each key for the lifetime of the returned function. */
export function memoizeFormatter<Key>(
  format: (key: Key) => string,
): (key: Key) => string {
  const textsByKey = new Map<Key, string>();
  return (key) => {
    let text = textsByKey.get(key);
    if (text === undefined) {
      text = format(key);
      textsByKey.set(key, text);
    }
    return text;
  };
}
