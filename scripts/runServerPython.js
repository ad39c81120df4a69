// Runs the server's Python, in server/, with this script's arguments.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const serverDirectory = path.join(__dirname, '..', 'server');
const pythonPath = path.join(serverDirectory, '.venv', 'bin', 'python');

if (!existsSync(pythonPath)) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}

const child = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
