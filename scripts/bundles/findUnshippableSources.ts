const UNSHIPPABLE_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'server', 'test'];

/** `sources` are a source map's paths, each from the repository's root, as in `/app/App.tsx`. */
export function findUnshippableSources(sources: string[]): string[] {
  // If Metro changed the form of its paths, nothing would match and the check would always pass.
  if (!sources.includes('/index.ts')) throw new Error('sources does not include "/index.ts"');
  return sources.filter(source => {
    const [, rootDirectory = ''] = source.split('/');
    if (rootDirectory === 'node_modules') return false;
    return UNSHIPPABLE_DIRECTORIES.includes(rootDirectory) || source.includes('/__tests__/');
  });
}
