import { sync as which } from 'which';

/** CHROMIUM names another browser, or its path. */
export const CHROMIUM = {
  executablePath: which(process.env.CHROMIUM ?? 'chromium'),
  args: ['--autoplay-policy=no-user-gesture-required'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };
