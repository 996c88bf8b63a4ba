// Runs before each test file. A worker runs many files in one process, so that packages are loaded only once.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { vi } from 'vitest';

// The project's own modules start afresh, so that no file meets another's caches or mocks.
vi.resetModules();

// V8 shares compiled WebAssembly between threads for as long as one holds it. Each database would otherwise spend
// seconds compiling PostgreSQL again.
const pgliteFolder = dirname(createRequire(import.meta.url).resolve('@electric-sql/pglite'));
globalThis.compiledPostgres ??= new WebAssembly.Module(readFileSync(join(pgliteFolder, 'pglite.wasm')));
