/**
 * Builds a value once for each owner. With a database as the owner it keeps a prepared statement;
 * with `deps` it keeps a cache or a provider's client for the life of one server.
 */
export function memo<Owner extends object, Value>(
  build: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const built = new WeakMap<Owner, Value>();
  return (owner) => {
    if (!built.has(owner)) built.set(owner, build(owner));
    return built.get(owner) as Value;
  };
}
