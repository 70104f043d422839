// Bundles the server's programs into server/dist. Run with `npx tsx server/build.ts`.
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { transformFile } from '@swc/core';
import { build, type Plugin } from 'esbuild';
import { dependencies, optionalDependencies } from './package.json';

const PROGRAMS = {
  main: 'src/main.ts',
  admin: 'src/admin/main.ts',
  demo: 'src/demo/main.ts',
};

/** Nest injects by decorator metadata, which esbuild does not emit and SWC does. */
const decoratorMetadata: Plugin = {
  name: 'decorator-metadata',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const { code } = await transformFile(path, {
        swcrc: false,
        sourceMaps: 'inline',
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
        },
      });
      return { contents: code };
    });
  },
};

/** Whoever starts a program meanwhile gets the whole old file or the whole new one. */
async function replaceFile(path: string, contents: Uint8Array): Promise<void> {
  const draft = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, contents);
  await rename(draft, path);
}

async function bundlePrograms(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: PROGRAMS,
    outdir: join(__dirname, 'dist'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys({ ...dependencies, ...optionalDependencies }),
    keepNames: true,
    sourcemap: true,
    plugins: [decoratorMetadata],
    write: false,
  });
  for (const file of outputFiles) await replaceFile(file.path, file.contents);
}

bundlePrograms().catch((error: Error) => {
  // esbuild has printed the errors that it lists.
  if (!('errors' in error)) console.error(error);
  process.exitCode = 1;
});
