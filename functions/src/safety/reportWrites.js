import { sendMail } from '../mail.js';
import { OPERATOR_EMAIL } from '../settings.js';

// Plain text, with everything that users typed quoted as JSON, so that it cannot imitate a field.
function buildReportMail(reportId, report) {
  const content = report.snapshot
    ? JSON.stringify(report.snapshot, null, 2)
    : 'not copied, because it is gone or the reporter cannot read it';
  const lines = [
    `Report: reports/${reportId}`,
    `Reporter: ${report.reporterId}`,
    `Reported user: ${report.reportedUserId ?? 'unknown'}`,
    `Target: ${report.targetPath ?? report.targetId ?? 'a deleted account'}`,
    `Reason: ${report.reason}`,
    `Details: ${JSON.stringify(report.details)}`,
    `Content: ${content}`,
  ];
  return {
    subject: `Findling report: ${report.targetType} (${report.reason})`,
    text: `${lines.join('\n')}\n`,
  };
}

/** Mails a new report to the operator. While SMTP is down this throws, and the event is retried. */
export async function handleReportWrite(firestore, { id, before }) {
  if (before) return;
  const reference = firestore.doc(`reports/${id}`);
  const report = (await reference.get()).data();
  if (!report || report.isMailed) return;

  await sendMail({ recipient: OPERATOR_EMAIL.value(), ...buildReportMail(id, report) });
  await reference.update({ isMailed: true });
}
