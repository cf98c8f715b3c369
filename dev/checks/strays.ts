const ENTRY = '/index.ts';

const NEVER_SHIPPED = /^\/(dev|e2e|__integration__)\/|^\/src\/(.*\/)?__tests__\//;

/**
 * The modules that have no place in a phone bundle, from its source map's list. Expo writes each
 * path from the project's root, with a leading slash.
 */
export function findStrays(sources: string[]): string[] {
  const paths = sources.map((source) => source.replaceAll('\\', '/'));
  // Should that form change, nothing would match and every bundle would pass.
  if (!paths.includes(ENTRY)) throw new Error(`The source map does not list ${ENTRY}`);
  return paths.filter((source) => NEVER_SHIPPED.test(source));
}
