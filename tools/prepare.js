// npm runs this before it packs the project or installs it from git. pnpm also runs it after each
// install, which the build itself starts, so there it must do nothing.
if (!process.env.npm_config_user_agent?.startsWith('pnpm')) {
  // Standard output is left to npm, which prints the package's name there.
  require('node:child_process').execSync('npm run build', { stdio: ['ignore', 2, 2] });
}
