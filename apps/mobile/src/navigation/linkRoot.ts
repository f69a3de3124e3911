/** Every screen's path sits under this, as the web app does on the server. */
export const LINK_ROOT = 'app';
