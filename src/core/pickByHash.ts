/** Returns one of `options`, always the same one for the same `text`. */
export function pickByHash<Option>(text: string, options: readonly [Option, ...Option[]]): Option {
  let hash = 7;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 131 + text.charCodeAt(index)) % 1_000_003;
  }
  return options[hash % options.length] ?? options[0];
}
