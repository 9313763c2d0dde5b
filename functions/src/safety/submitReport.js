import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { readReportTarget } from './reportTargets.js';
import { REPORT_REASONS, REPORT_TARGET_TYPES, reportDetailsSchema } from '../../shared/schemas.js';
import { defineCallable } from '../callable.js';
import { createDocumentReader } from '../documents.js';
import { HOUR_MS } from '../durations.js';
import { idSchema, joinedIdSchema } from '../idSchemas.js';

export const REPORT_RATE_LIMIT = { maxCalls: 20, windowMs: HOUR_MS };

const reportSchema = v.pipe(
  v.object({
    targetType: v.picklist(REPORT_TARGET_TYPES),
    targetId: idSchema,
    conversationId: v.nullish(joinedIdSchema),
    reason: v.picklist(REPORT_REASONS),
    details: v.nullish(reportDetailsSchema, ''),
  }),
  v.forward(
    v.check(({ targetType, conversationId }) => targetType !== 'message' || conversationId != null),
    ['conversationId'],
  ),
);

/** Stores a report with a copy of its target, which the author may edit or delete afterwards. */
export async function storeReport(firestore, report) {
  const { reporterId, targetType, targetId, reason, details } = report;
  const target = await readReportTarget(createDocumentReader(firestore), report);
  const isDeletedUser = targetType === 'person' && !target;

  return firestore.collection('reports').add({
    reporterId,
    reportedUserId: target?.ownerId ?? null,
    targetType,
    targetId: isDeletedUser ? null : targetId,
    targetPath: target?.path ?? null,
    snapshot: target?.snapshot ?? null,
    reason,
    details,
    isMailed: false,
    serverCreatedAt: FieldValue.serverTimestamp(),
  });
}

/** Replies alike for readable, unreadable and missing targets. The report's trigger mails it. */
export const submitReport = defineCallable(
  { name: 'submitReport', schema: reportSchema, rateLimit: REPORT_RATE_LIMIT },
  async ({ data, userId }) => {
    await storeReport(getFirestore(), { ...data, reporterId: userId });
    return {};
  },
);
