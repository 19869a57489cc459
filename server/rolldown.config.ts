import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

// The contract is TypeScript source, so it is the one dependency that goes into the bundle.
const installed = Object.keys({
  ...manifest.dependencies,
  ...manifest.optionalDependencies,
}).filter((name) => name !== '@tallyrun/contract');

export default defineConfig({
  input: {
    main: 'src/main.ts',
    'books-check': 'src/commands/books-check.ts',
    'map-import': 'src/commands/map-import.ts',
  },
  platform: 'node',
  external: (id) => installed.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
