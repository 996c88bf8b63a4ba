import { lockAthletes } from '../athletes/lookup';
import { forgetEmail } from '../auth/codes';
import { rememberDeletedSessions } from '../auth/sessions';
import { eraseRepliesAbout } from '../http/idempotency';
import { route } from '../http/route';
import type { Context, Feature } from '../services';

/** Whatever the hooks leave goes with the account's row, by cascade. */
async function deleteAccount(context: Context, id: string): Promise<void> {
  const { db, services } = context;
  // Waits for the account's own writes, an onboarding included.
  const account = await db.selectFrom('accounts').select('email').where('id', '=', id).forUpdate().executeTakeFirst();
  if (!account) return;

  const [athlete] = await lockAthletes(db, [id]);
  if (athlete) for (const feature of services.features) await feature.onAthleteDeleting?.(context, athlete);

  await rememberDeletedSessions(context, id);
  await forgetEmail(db, account.email);
  await db.deleteFrom('accounts').where('id', '=', id).execute();
  if (athlete) await eraseRepliesAbout(context, id);
  for (const feature of services.features) await feature.onSessionsEnded?.(context, id);
}

export const deletion: Feature = {
  routes: [
    route({ method: 'DELETE', url: '/me', summary: 'Delete your account and its data', access: 'account' }, (context) =>
      deleteAccount(context, context.viewer.id),
    ),
  ],
};
