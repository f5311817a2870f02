import type { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs add interfaces that a phone cannot reach. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|wg|tailscale)/i;

/** What an interface gives itself when no network answers. */
const UNASSIGNED = /^169\.254\./;

/** This computer's address on the network that a phone shares with it. */
export const lanAddressAmong = (
  interfaces: ReturnType<typeof networkInterfaces>,
): string | undefined =>
  Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL.test(name) ? [] : addresses))
    .find(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && !UNASSIGNED.test(address),
    )?.address;
