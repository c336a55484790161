import { addresses } from './environment';
import { waitForServers } from '../../dev/scripts/processes';

const READINESS_TIMEOUT_MS = 60_000;

export default async function setUpTests(): Promise<void> {
  await waitForServers(addresses, READINESS_TIMEOUT_MS);
}
