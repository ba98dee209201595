import { spawn, spawnSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const POETRY_ARGUMENTS = ['-C', 'backend', 'run', 'python'];
const HEALTH_POLL_INTERVAL_MS = 250;

export function assertServerPackagesInstalled(): void {
  if (spawnSync('poetry', [...POETRY_ARGUMENTS, '-c', 'import unfold']).status !== 0) {
    console.error(
      "The server's packages are missing. Install Poetry 2, then run: poetry -C backend install",
    );
    process.exit(1);
  }
}

/** Runs a management command. If it fails, this process exits too. */
export function runManagementCommand(...commandArguments: string[]): void {
  const { status } = spawnSync('poetry', [...POETRY_ARGUMENTS, 'manage.py', ...commandArguments], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Starts a Python process. When either it or this process ends, so does the other. */
export function startPythonProcess(...pythonArguments: string[]): void {
  const child = spawn('poetry', [...POETRY_ARGUMENTS, ...pythonArguments], { stdio: 'inherit' });
  child.on('exit', code => process.exit(code ?? 0));
  process.on('exit', () => child.kill());
}

export async function waitUntilHealthy(serverUrl: string): Promise<void> {
  const isHealthy = () =>
    fetch(`${serverUrl}/api/v1/health`).then(
      response => response.ok,
      () => false,
    );
  while (!(await isHealthy())) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
}
