import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import drizzleConfig from '../drizzle.config';

// Generates migrations into a copy of drizzle/, and fails unless there is nothing to generate.
const backendDirectory = resolve(__dirname, '..');
const outputDirectory = mkdtempSync(join(tmpdir(), 'adey-migrations-'));
cpSync(join(backendDirectory, 'drizzle'), outputDirectory, { recursive: true });

// drizzle-kit accepts only a relative output path.
const config = { ...drizzleConfig, out: relative(backendDirectory, outputDirectory) };
const options = Object.entries(config).map(([name, value]) => `--${name}=${value}`);
const { stdout, stderr } = spawnSync('npm', ['run', '-s', 'db:generate', '--', ...options], {
  cwd: backendDirectory,
  encoding: 'utf8',
});
rmSync(outputDirectory, { recursive: true });

// drizzle-kit exits with status 0 even when it cannot import the schema.
if (stdout.includes('No schema changes')) {
  console.log('The migrations match the schema.');
} else {
  console.error(
    `${stdout}${stderr}\nThe migrations do not match the schema: run npm run db:generate -w backend.`,
  );
  process.exitCode = 1;
}
