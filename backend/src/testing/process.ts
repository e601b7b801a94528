import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import readline from 'node:readline';

export const START_SCRIPT = path.join(__dirname, '..', '..', 'start.js');

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The real server on loopback, with no settings but these. */
export async function spawnServer(
  env: Record<string, string>,
  args = ['--local-receipts'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [START_SCRIPT, ...args], {
    env: {PORT: '0', ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [line] = await Promise.race([
    once(readline.createInterface(child.stdout), 'line'),
    exit.then(([code]) =>
      Promise.reject(new Error(`The server exited with ${code}`)),
    ),
  ]);
  return {
    url: JSON.parse(line).url,
    pid: child.pid!,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
