import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const TLS_HANDSHAKE_BYTES = 6500;
const TLS_RECORD_BYTES = 22;
const TCP_IP_HEADER_BYTES = 52;
const MAX_SEGMENT_BYTES = 1400;

/** Adds a TLS record, and TCP/IP headers for each segment and its acknowledgement. */
export function estimateWireBytes(payloadBytes: number): number {
  return payloadBytes + TLS_RECORD_BYTES + Math.ceil(payloadBytes / MAX_SEGMENT_BYTES) * 2 * TCP_IP_HEADER_BYTES;
}

interface TrafficProxy {
  url: string;
  /** Both directions. `payloadBytes` is measured; `wireBytes` adds what TLS and TCP/IP would cost. */
  traffic: { payloadBytes: number; wireBytes: number };
  close: () => void;
}

/** Relays TCP connections to `serverUrl` and counts their bytes. */
export async function startTrafficProxy(serverUrl: string): Promise<TrafficProxy> {
  const { hostname, port } = new URL(serverUrl);
  const traffic = { payloadBytes: 0, wireBytes: 0 };

  function relayData(source: Socket, destination: Socket): void {
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('data', ({ length }) => {
      traffic.payloadBytes += length;
      traffic.wireBytes += estimateWireBytes(length);
    });
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    traffic.wireBytes += TLS_HANDSHAKE_BYTES;
    relayData(client, upstream);
    relayData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return { url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, traffic, close: () => proxy.close() };
}
