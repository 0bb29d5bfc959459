import type { FileTransfer, Sharing } from '../types';

const RESPONSE_TIMEOUT_MS = 15_000;
const OBJECT_URL_LIFETIME_MS = 60_000;

function clickLink(attributes: { href: string; download?: string }): void {
  Object.assign(document.createElement('a'), attributes).click();
}

export const sharing: Sharing = {
  async shareText({ title, message }) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(message);
      return 'copied';
    }
    return navigator.share({ title, text: message }).then(
      () => 'shared',
      (error: Error) => (error.name === 'AbortError' ? 'dismissed' : Promise.reject(error)),
    );
  },
  composeSms: async message => clickLink({ href: `sms:?&body=${encodeURIComponent(message)}` }),
  copyText: text => navigator.clipboard.writeText(text),
  dialNumber: async phoneNumber => clickLink({ href: `tel:${phoneNumber}` }),
};

export const fileTransfer: FileTransfer = {
  async downloadFile({ url, headers }, { fileName }) {
    // The timeout covers the response headers only, because a large export streams for longer.
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), RESPONSE_TIMEOUT_MS);
    const response = await fetch(url, { headers, signal: request.signal }).finally(() =>
      clearTimeout(timer),
    );
    if (!response.ok) return { status: response.status, bodyText: await response.text() };

    const href = URL.createObjectURL(await response.blob());
    clickLink({ href, download: fileName });
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
    return { status: response.status, bodyText: '' };
  },
};
