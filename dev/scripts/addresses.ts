export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/ringwear';
export const TEST_LOGIN_EMAIL = 'mara@example.com';

export type Addresses = ReturnType<typeof buildAddresses>;

export function getPortOffset(): number {
  return Number(process.env.DEV_PORT_OFFSET ?? 0);
}

/** The base ports are those of server/dev/addresses.py. */
export function buildAddresses(host: string, portOffset: number) {
  const apiPort = 8000 + portOffset;
  const appPort = 8081 + portOffset;
  return {
    host,
    portOffset,
    // A phone needs the LAN interface; with a loopback host the API is not exposed to the network.
    bindHost: [LOOPBACK_HOST, 'localhost'].includes(host) ? LOOPBACK_HOST : '0.0.0.0',
    apiPort,
    appPort,
    apiUrl: `http://${host}:${apiPort}`,
    appUrl: `http://${host}:${appPort}`,
    fakeServicesUrl: `http://${host}:${8001 + portOffset}`,
  };
}
