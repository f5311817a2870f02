export interface Endpoint {
  host: string;
  port: number;
  /** TLS from the first byte. */
  secure: boolean;
  /** A token never crosses a network in the clear. */
  needsStartTls: boolean;
}

const PORTS: Record<string, number> = { 'imap:': 143, 'imaps:': 993, 'smtp:': 587, 'smtps:': 465 };

export function toEndpoint(address: string): Endpoint {
  const { protocol, hostname, port } = new URL(address);
  const secure = protocol.endsWith('s:');
  return {
    host: hostname,
    port: Number(port || PORTS[protocol]),
    secure,
    needsStartTls: !secure && !['localhost', '127.0.0.1'].includes(hostname),
  };
}
