/** Caches `compute` for each input object. Rows and tables are immutable, so identity suffices. */
export function memoizeByIdentity<Input extends object, Output extends NonNullable<unknown>>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    let output = outputs.get(input);
    if (output === undefined) {
      output = compute(input);
      outputs.set(input, output);
    }
    return output;
  };
}
