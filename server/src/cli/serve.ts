import { canMail } from '../notifications/mailQueue';
import { startServer } from '../server';
import { OperatorError, type Settings } from '../settings';
import { withServices } from './database';

const SHUTDOWN_MS = 9700;

/** Whatever is still waited for then is given up. That is as safe as a kill: no acknowledged write is lost. */
function exitWithinTenSeconds(): void {
  setTimeout(() => process.exit(), SHUTDOWN_MS).unref();
}

export async function serve(settings: Settings): Promise<void> {
  if (process.env.NODE_ENV === 'production' && !settings.smtpUrl) {
    throw new OperatorError('SMTP_URL must be set when NODE_ENV is production, or sign-in codes would go to the log.');
  }
  await withServices(settings, async (services) => {
    await services.database.boundWaits();
    const server = await startServer(services, settings);
    // The listeners stay: under npm, one Ctrl-C arrives twice.
    const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    console.log(`Serving on ${server.url}`);
    if (!settings.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
    if (!canMail(services))
      console.log('Unread notifications are not mailed. Set SMTP_URL and PUBLIC_URL to turn that on.');
    const failure = await Promise.race([stopAsked.then(() => null), services.database.failed]);
    if (failure) {
      console.error(failure.message);
      process.exitCode = 1;
    }
    exitWithinTenSeconds();
    await server.stop();
  });
}
