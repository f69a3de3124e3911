interface Connection {
  /** The server's address, with no trailing slash. */
  origin: string;
  token: string | undefined;
  /** The phone app's own. The web app and the console always come from the server that they call. */
  appVersion?: string;
  /** Called when the server asks for a newer app. */
  onOutdated?: () => void;
  /** Called on a 401, and never on a network failure. */
  onSignedOut: () => void;
}

/** Where calls and the socket go, and as whom. Each app fills it in at start. */
export const connection: Connection = {
  origin: '',
  token: undefined,
  onSignedOut: () => undefined,
};

/** A URL in a reply may be relative to the server. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? `${connection.origin}${url}` : url;
}
