import { canMail } from '../notifications/mailQueue';
import { startServer } from '../server';
import { OperatorError, type Settings } from '../settings';
import { withServices } from './database';

export async function serve(settings: Settings): Promise<void> {
  if (process.env.NODE_ENV === 'production' && !settings.smtpUrl) {
    throw new OperatorError('SMTP_URL must be set when NODE_ENV is production, or sign-in codes would go to the log.');
  }
  await withServices(settings, async (services) => {
    const server = await startServer(services, settings);
    // The listeners stay: under npm, one Ctrl-C arrives twice.
    const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    console.log(`Serving on ${server.url}`);
    if (!settings.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
    if (!canMail(services))
      console.log('Unread notifications are not mailed. Set SMTP_URL and PUBLIC_URL to turn that on.');
    await stopAsked;
    await server.stop();
  });
}
