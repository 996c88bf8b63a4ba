// The sign-in limits. They are counted for each network address apart, so that a stranger uses up only their own.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@jiu-jitsu/domain/calendar';
import { LIMITS } from '@jiu-jitsu/domain/limits';

import { tooMany, waitUnderLimit, type ApiError } from '../http/errors';

/** Lists of these are newest first. */
interface Attempt {
  addressHash: string;
  createdAt: Date;
}

interface Limit {
  code: string;
  limit: number;
  of: string;
  waitMs: number;
}

function firstRefusal(limits: Limit[]): ApiError | undefined {
  const reached = limits.find(({ waitMs }) => waitMs > 0);
  return reached && tooMany(reached.code, `At most ${reached.limit} ${reached.of}.`, reached.limit, reached.waitMs);
}

/** Why no further code may be sent now, given those sent for the email and those sent for the asker's address. */
export function requestRefusal(forEmail: Attempt[], forAddress: Attempt[], addressHash: string, now: Date) {
  const hourly = (sent: Attempt[], limit: number, of: string) => ({
    code: 'too_many_codes',
    limit,
    of: `codes an hour for ${of}`,
    waitMs: waitUnderLimit(sent, limit, HOUR_MS, now),
  });
  const own = forEmail.filter((sent) => sent.addressHash === addressHash);
  const minutes = LIMITS.minutesBetweenFurtherCodes;
  const fromAll = hourly(forEmail, LIMITS.codesFromAllPerHour, `one email, then one every ${minutes} minutes`);
  return firstRefusal([
    hourly(own, LIMITS.codesPerEmailPerHour, 'one email from one network address'),
    hourly(forAddress, LIMITS.codesPerAddressPerHour, 'one network address'),
    // This gap is shorter than a link's life, so whoever is refused here has a live link in their mail.
    {
      ...fromAll,
      code: 'code_just_sent',
      waitMs: Math.min(fromAll.waitMs, waitUnderLimit(forEmail, 1, minutes * MINUTE_MS, now)),
    },
  ]);
}

/** Why no code may be tried now, given the email's wrong tries. The mailed link is never refused for them. */
export function tryRefusal(wrongTries: Attempt[], addressHash: string, now: Date) {
  const daily = (tries: Attempt[], limit: number, of: string) => ({
    code: 'too_many_wrong_codes',
    limit,
    of: `wrong codes a day for ${of}. The mailed link or token still works`,
    waitMs: waitUnderLimit(tries, limit, DAY_MS, now),
  });
  const own = wrongTries.filter((wrong) => wrong.addressHash === addressHash);
  return firstRefusal([
    daily(own, LIMITS.wrongTriesPerDay, 'one email from one network address'),
    daily(wrongTries, LIMITS.wrongTriesFromAllPerDay, 'one email'),
  ]);
}
