import { AxiosError, getAdapter } from 'axios';

export const FAULTS = [
  'none',
  'lose-request',
  'lose-reply',
  'repeat',
  'replay-later',
  'portal',
  'restart',
] as const;

export class PhoneDied extends Error {}

/** An axios adapter that does to each request what the next of its `faults` says. */
export function faultyNetwork() {
  const send = getAdapter('http');
  const network = {
    faults: [] as (typeof FAULTS)[number][],
    delayed: null as null | (() => Promise<unknown>),
    adapter,
  };

  async function adapter(config) {
    const fault = network.faults.shift() ?? 'none';
    const lost = new AxiosError('Network Error', 'ERR_NETWORK', config);
    const sendUnheard = () => send(config).catch(() => undefined);
    if (fault === 'lose-request') throw lost;
    if (fault === 'portal')
      return { status: 200, data: '<html>Sign in to the Wi-Fi</html>', headers: {}, config };
    if (fault === 'replay-later' && config.url === '/ops') network.delayed = sendUnheard;
    if (['lose-reply', 'repeat', 'restart'].includes(fault)) await sendUnheard();
    if (fault === 'lose-reply') throw lost;
    if (fault === 'restart') throw new PhoneDied();
    return send(config);
  }
  return network;
}
