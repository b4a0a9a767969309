import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const pathsOnPath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? pathsOnPath.find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

/** Every host name except the loopback ones fails to resolve. */
export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-quic',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
