/** Source maps list project files as "/app/root.tsx", relative to the project root. */
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|scripts)\//;
const ENTRY_SOURCE = /^\/?index\.ts$/;

/** Throws if `sources`, from a bundle's source map, include development-only files. */
export function assertReleaseSources(sources: readonly string[]): void {
  // If the path format changed, the check below would pass without examining anything.
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error('The source map does not list the entry point "/index.ts"');
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle contains development files: ${developmentSources.join(', ')}`);
  }
}
