/** A native module that has these members. Any other method exists, and by default does nothing. */
export const standInModule = (members = {}, otherMethod = () => {}) =>
  new Proxy(members, {
    get(target, name) {
      if (name in target || typeof name !== 'string' || name === 'then') return target[name];
      return name.endsWith('Async') ? async () => otherMethod() : otherMethod;
    },
  });
