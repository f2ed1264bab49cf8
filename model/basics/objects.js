/** An object with `valueOf(key)` under each of `keys`. */
export const mapKeys = (keys, valueOf) => Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
