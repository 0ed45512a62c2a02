import type { SmsSender } from '../common/adapters';

const REQUEST_TIMEOUT_MS = 10_000;
// The ASCII characters of the basic GSM alphabet, which fits 160 characters in an SMS, not 70.
const GSM_TEXT_PATTERN = /^[\n -Z_a-z]*$/;

/** Speaks Kannel's `sendsms` protocol. `gatewayUrl` carries the credentials and the sender id. */
export function createGatewaySmsSender(gatewayUrl: string): SmsSender {
  return {
    async sendSms({ to, text }) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('coding', GSM_TEXT_PATTERN.test(text) ? '0' : '2');
      const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered with status ${response.status}`);
    },
  };
}
