import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { documentIdSchema, idSchema } from '../common/id';
import { RESOLUTIONS } from './moderation';
import { reportFieldsSchema, reportTargetSchema } from './report';

const submitReportSchema = z.object({ target: reportTargetSchema, fields: reportFieldsSchema });

export const submitReportContract: CallableContract<typeof submitReportSchema, null> = {
  name: 'submitReport',
  requestSchema: submitReportSchema,
};

const resolveReportCaseSchema = z.object({
  actionId: idSchema,
  caseId: documentIdSchema,
  resolution: z.enum(RESOLUTIONS),
});

export const resolveReportCaseContract: CallableContract<typeof resolveReportCaseSchema, null> = {
  name: 'resolveReportCase',
  requestSchema: resolveReportCaseSchema,
};

const liftSuspensionSchema = z.object({ actionId: idSchema, uid: documentIdSchema });

export const liftSuspensionContract: CallableContract<typeof liftSuspensionSchema, null> = {
  name: 'liftSuspension',
  requestSchema: liftSuspensionSchema,
};
