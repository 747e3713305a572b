// npm runs this for a tarball, for an install from a git URL, and after every install in a checkout.
// Only the first two need a build.
import { execSync } from 'node:child_process';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isDependency = process.env.npm_config_local_prefix !== process.cwd();

// The build's output goes to stderr, since `npm pack` answers on stdout.
if (isPacking || isDependency) execSync('npm run build', { stdio: ['ignore', 2, 2] });
