/** Computes once for each object, and forgets the result along with the object. */
export function oncePer(compute) {
  const results = new WeakMap();
  return (source) => {
    if (!results.has(source)) results.set(source, compute(source));
    return results.get(source);
  };
}
