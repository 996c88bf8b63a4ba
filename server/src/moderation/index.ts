import { Operator, Report, ReportInput } from '@jiu-jitsu/domain/schemas/safety';

import { route } from '../http/route';
import type { Feature } from '../services';
import { fileReport, redactReports } from './reports';

export { listReports, type ListedReport } from './reports';
export { setSuspended } from './suspension';

export const moderation: Feature = {
  routes: [
    route(
      {
        method: 'POST',
        url: '/reports',
        summary: 'Report someone to the operator; any id gets the same answer',
        body: ReportInput,
        reply: Report,
        status: 201,
      },
      (context, { body }) => fileReport(context, body),
    ),
    route(
      {
        method: 'GET',
        url: '/operator',
        summary: 'How to reach whoever runs this server, and their own terms',
        access: 'public',
        reply: Operator,
      },
      async ({ services }) => services.operator,
    ),
  ],
  onAthleteDeleting: redactReports,
};
