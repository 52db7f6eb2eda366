const { fork } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

async function startServer() {
  const server = fork(require.resolve('../../../../e2e/support/demo-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.demoServer = server;
  const url = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The demo server did not start.')));
  });
  process.env.API_URL = `${url}/api`;
}

/** The two steps by which Metro turns the app's classes into a phone's styles. */
async function compileStyles(platform) {
  const input = require.resolve('../../../global.css');
  const css = await tailwindCli(() => undefined).getCSSForPlatform({ platform, input });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  fs.writeFileSync(path.join(process.env.STYLES_DIR, `${platform}.json`), JSON.stringify(styles));
}

module.exports = async () => {
  process.env.STYLES_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-styles-'));
  await Promise.all([startServer(), compileStyles('ios'), compileStyles('android')]);
};
