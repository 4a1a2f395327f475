/** A `describe` for tests that need a program. Without it they skip with a reason, but fail in CI. */
export function describeIfInstalled(installed, reason) {
  return (name, tests) => {
    if (installed) return describe(name, tests);
    if (process.env.CI === 'true') return test(name, () => Promise.reject(new Error(reason)));
    process.stderr.write(`Skipped, because ${reason}: ${name}\n`);
    describe.skip(name, tests);
  };
}
