const MOST_REMEMBERED = 5000;

export const once = (make) => {
  let value = null;
  return () => (value ??= make());
};

/** Keeps a function's answers, up to a bound, so that a server that parses any text does not grow for ever. */
export const remembering = (compute) => {
  const known = new Map();
  return (key) => {
    if (!known.has(key)) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(key, compute(key));
    }
    return known.get(key);
  };
};
