import { parse } from 'pg-connection-string';

const THIS_MACHINE = /^(|\/.*|localhost|127(\.\d+){3}|\[?::1]?)$/i;

/** An empty host and a path both mean a socket on this machine. */
export function isThisMachine(host: string): boolean {
  return THIS_MACHINE.test(host);
}

const LINKS = {
  database: {
    remedy: 'Add ?sslmode=verify-full to DATABASE_URL',
    isSafe(url: string): boolean {
      const { host, ssl } = parse(url);
      return Boolean(ssl) || isThisMachine(host ?? '');
    },
  },
  files: {
    remedy: 'Use https:// in S3_URL',
    isSafe: (url: string): boolean =>
      url.startsWith('https:') || isThisMachine(new URL(url).hostname),
  },
  carrier: {
    remedy: 'Use ssmpp:// in SMPP_URL',
    isSafe: (url: string): boolean =>
      url.startsWith('ssmpp:') || isThisMachine(new URL(url).hostname),
  },
};

/** Refuses a link that would cross a network unencrypted, unless `allowed` names it. */
export function refuseClearText(link: keyof typeof LINKS, url: string, allowed = ''): void {
  if (LINKS[link].isSafe(url) || allowed.split(',').includes(link)) return;
  throw new Error(
    `The link to the ${link} would cross a network unencrypted. ${LINKS[link].remedy}, ` +
      `or set ALLOW_CLEAR_TEXT=${link} if a VPN or a private network protects it.`,
  );
}
