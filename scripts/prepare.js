// npm runs this before it packs the project, for `npm pack` or for an install from git. It also
// runs it after every install in a working copy, where a build would only be in the way.
const isWorkingCopy = process.env.npm_config_local_prefix === process.cwd();

if (!isWorkingCopy || ['pack', 'publish'].includes(process.env.npm_command)) {
  process.argv[2] = 'scripts/build.ts';
  await import('./bootstrap.js');
}
