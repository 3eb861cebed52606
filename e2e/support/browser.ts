import { systemBrowser } from '../../scripts/lib/browser.js';

export const LAUNCH_OPTIONS = { executablePath: systemBrowser(), args: ['--disable-quic'] };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 } };
