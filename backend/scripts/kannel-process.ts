import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { findFreePort, waitForPort } from '../dev/ports';
import type { SmsMessage } from '../src/common/adapters';

export interface Kannel {
  gatewayUrl: string;
  /** One entry for each SMS that reached the fake SMS centre. */
  deliveredMessages: SmsMessage[];
}

// Debian installs the programs outside a user's PATH.
const PATH = [process.env.PATH, '/usr/sbin', '/usr/lib/kannel/test'].join(delimiter);
const DELIVERY_LINE = /Got message \d+: <\S+ (\S+) (text|ucs-2) (.*)>$/i;

function buildConfig(ports: Record<'admin' | 'smsbox' | 'smsc' | 'sendsms', number>): string {
  return `group = core
admin-port = ${ports.admin}
admin-interface = 127.0.0.1
admin-password = check
smsbox-port = ${ports.smsbox}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${ports.smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${ports.sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = adey
password = check
max-messages = 5
concatenation = true
`;
}

/** fakesmsc prints a UCS-2 message as its URL-encoded big-endian bytes. */
function decodeUcs2(encoded: string): string {
  const bytes = Buffer.from(unescape(encoded.replaceAll('+', ' ')), 'latin1');
  return new TextDecoder('utf-16be').decode(bytes);
}

async function spawnProgram(
  name: string,
  args: string[],
  onLine?: (line: string) => void,
): Promise<void> {
  const child = spawn(name, args, { env: { PATH }, stdio: ['ignore', 'ignore', 'pipe'] });
  process.on('exit', () => child.kill('SIGKILL'));
  createInterface(child.stderr).on('line', (line) => onLine?.(line));
  await once(child, 'spawn');
}

/** Runs bearerbox, smsbox and fakesmsc on loopback until this process exits. */
export async function startKannel(): Promise<Kannel> {
  const ports = {
    admin: await findFreePort(),
    smsbox: await findFreePort(),
    smsc: await findFreePort(),
    sendsms: await findFreePort(),
  };
  const directory = mkdtempSync(join(tmpdir(), 'adey-kannel-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  const configPath = join(directory, 'kannel.conf');
  writeFileSync(configPath, buildConfig(ports));

  const deliveredMessages: SmsMessage[] = [];
  const recordDelivery = (line: string): void => {
    const [, to, coding, payload] = DELIVERY_LINE.exec(line) ?? [];
    if (to && payload)
      deliveredMessages.push({ to, text: coding === 'text' ? payload : decodeUcs2(payload) });
  };
  await spawnProgram('bearerbox', [configPath]);
  await waitForPort(ports.smsbox);
  await waitForPort(ports.smsc);
  await spawnProgram('smsbox', [configPath]);
  // `-m 0` sends no message, but fakesmsc still requires the text of one.
  await spawnProgram(
    'fakesmsc',
    ['-H', '127.0.0.1', '-r', String(ports.smsc), '-m', '0', '1 2 text unused'],
    recordDelivery,
  );
  await waitForPort(ports.sendsms);

  const gatewayUrl = `http://127.0.0.1:${ports.sendsms}/cgi-bin/sendsms?username=adey&password=check&from=Adey`;
  return { gatewayUrl, deliveredMessages };
}
