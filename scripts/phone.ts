import { once } from 'node:events';
import os from 'node:os';
import { buildDist } from './dist';
import { EXPO_OPTIONS, startNode, toolOf } from './processes';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|utun|tun|tailscale)/i;

function addressOnNetwork(): string {
  const found = Object.entries(os.networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  if (found) return found.address;
  console.error(
    "This computer is on no network. Join the phone's Wi-Fi, or set HOST to its address.",
  );
  return process.exit(1);
}

const host = process.env.HOST || '0.0.0.0';
const address = host === '0.0.0.0' ? addressOnNetwork() : host;
const apiUrl = `http://${address}:${process.env.PORT || 4000}/api`;

const demo = startNode([await buildDist(), 'demo'], {
  env: { HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const demoEnded = once(demo, 'exit');
demo.stdout?.pipe(process.stdout);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => demo.kill(signal));
if (demo.stdout) await Promise.race([once(demo.stdout, 'data'), demoEnded]);

if (demo.exitCode === null) {
  console.log(`\nThe phone will use ${apiUrl}. If that address is wrong, set HOST.`);
  console.log('An iPhone also needs an Expo account: see docs/phone.md.');
  console.log('Anyone on this network can open the demo while it runs.\n');
  const expo = startNode([toolOf('expo'), 'start', ...process.argv.slice(2)], {
    ...EXPO_OPTIONS,
    env: {
      ...EXPO_OPTIONS.env,
      // Offline, Expo's tool leaves out the account, which Expo Go asks for on an iPhone.
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
      API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    },
  });
  await Promise.race([demoEnded, once(expo, 'exit')]);
  for (const child of [expo, demo]) child.kill();
  process.exitCode = expo.exitCode ?? 0;
}
process.exitCode ||= demo.exitCode ?? 0;
