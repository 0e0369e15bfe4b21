import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { PreviewOptions } from '../../../dev/previewOptions';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Covers a build with an empty Metro cache. */
export const BUILD_TIMEOUT_MS = 600_000;

const POLL_INTERVAL_MS = 250;

export interface PreviewServer {
  baseUrl: string;
  stop: () => Promise<void>;
}

export function getBaseUrl(port: number): string {
  return `http://localhost:${port}`;
}

/** Returns the URL that `dev/public/index.html` loads. Requesting it builds the bundle. */
export function getBundleUrl(port: number, bundle?: PreviewOptions['bundle']): string {
  const mode = bundle === 'production' ? 'dev=false&minify=true' : 'dev=true';
  return `${getBaseUrl(port)}/dev/index.bundle?platform=web&${mode}`;
}

export function getMetroArguments(port: number): string[] {
  return ['serve', '--host', 'localhost', '--port', String(port)];
}

/** Starts Metro for a script and resolves once the bundle is built. */
export async function startPreviewServer(
  port: number,
  bundle?: PreviewOptions['bundle'],
): Promise<PreviewServer> {
  const metro = spawn(path.join(PROJECT_ROOT, 'node_modules/.bin/metro'), getMetroArguments(port), {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(metro, 'exit');
  const signal = AbortSignal.timeout(BUILD_TIMEOUT_MS);

  async function stop(): Promise<void> {
    metro.kill();
    await exit;
  }

  async function fetchBundle(): Promise<Response> {
    while (metro.exitCode === null) {
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
      const response = await fetch(getBundleUrl(port, bundle), { signal }).catch(() => null);
      if (response !== null) return response;
    }
    throw new Error(`Metro exited with code ${metro.exitCode} on port ${port}`);
  }

  try {
    const response = await fetchBundle();
    const body = await response.text();
    if (!response.ok) throw new Error(`The preview bundle failed to build: ${body}`);
  } catch (error) {
    await stop();
    throw error;
  }
  return { baseUrl: getBaseUrl(port), stop };
}
