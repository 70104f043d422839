import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

export function listeningUrl(server: Server): string {
  const { address, port } = server.address() as AddressInfo;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
