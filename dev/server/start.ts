/** `npm run dev`. With --e2e, it starts the servers for Playwright on an empty database instead. */
import accounts from '../accounts.json';
import {
  assertServerPackagesInstalled,
  runManagementCommand,
  startPythonProcess,
  waitUntilHealthy,
} from './djangoServer';
import { startPreviewServer } from './previewServer';

const serverPort = Number(process.env.SERVER_PORT ?? 8000);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8080);
const serverUrl = `http://127.0.0.1:${serverPort}`;
const previewUrl = `http://127.0.0.1:${previewPort}`;

const UVICORN_ARGUMENTS = [
  '-m',
  'uvicorn',
  'dev.asgi:application',
  `--port=${serverPort}`,
  '--log-level=warning',
  '--timeout-graceful-shutdown=1',
];

async function startEndToEndServers(): Promise<void> {
  process.env.DJANGO_SETTINGS_MODULE = 'dev.e2e_settings';
  runManagementCommand('prepare_database', '--reset');
  startPythonProcess(...UVICORN_ARGUMENTS);
  await waitUntilHealthy(serverUrl);
  await startPreviewServer({ port: previewPort, serverUrl, isDevelopmentBuild: false });
}

async function startDevelopmentServers(): Promise<void> {
  process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';
  assertServerPackagesInstalled();
  console.log('Preparing the database and the demo data…');
  runManagementCommand('prepare_database');
  runManagementCommand('seed_demo');
  startPythonProcess(...UVICORN_ARGUMENTS, '--reload');
  startPythonProcess('manage.py', 'simulate_bus', serverUrl);

  console.log('Building the preview…');
  await startPreviewServer({ port: previewPort, serverUrl, isDevelopmentBuild: true });
  await Promise.all([waitUntilHealthy(serverUrl), fetch(`${previewUrl}/app.js`)]);

  console.log(
    `\nApp preview   ${previewUrl}\nStaff admin   ${serverUrl}/admin/\nAPI           ${serverUrl}/api/v1\n`,
  );
  for (const { description, email, password } of Object.values(accounts)) {
    console.log(`${description}\n  ${email}  ${password}`);
  }
  console.log('\nMail is printed here. Ctrl-C stops everything.');
}

process.env.PUBLIC_URL = previewUrl;
process.env.PYTHONUNBUFFERED = '1';
// A signal's default action would skip the exit handlers that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

if (process.argv.includes('--e2e')) {
  startEndToEndServers();
} else {
  startDevelopmentServers();
}
