import { sendMail } from '../../functions/src/mail';
import { handleReportWrite } from '../../functions/src/safety/reportWrites';
import { storeReport } from '../../functions/src/safety/submitReport';
import { setUpIsolatedProject } from '../support/adminProject';
import {
  buildBlock,
  buildConversation,
  buildFollowDocuments,
  buildItem,
  buildMessage,
  buildNote,
  buildUserDocuments,
} from '../support/serverDocuments';

jest.mock('../../functions/src/mail');

const TARGETS = {
  person: { targetType: 'person', targetId: 'ana' },
  item: { targetType: 'item', targetId: 'heat' },
  'private item': { targetType: 'item', targetId: 'private' },
  'missing item': { targetType: 'item', targetId: 'missing' },
  note: { targetType: 'note', targetId: 'tip' },
  message: { targetType: 'message', targetId: 'first', conversationId: 'tip_follower' },
};

const project = setUpIsolatedProject();

beforeEach(async () => {
  await project.seedDocuments({
    ...buildUserDocuments(['ana']),
    ...buildFollowDocuments(['follower', 'blocked'], 'ana'),
    'blocks/ana_blocked': buildBlock('ana', 'blocked'),
    'items/heat': buildItem('ana'),
    'items/private': buildItem('ana', { isPrivate: true }),
    'notes/tip': buildNote('ana'),
    'conversations/tip_follower': buildConversation({
      noteId: 'tip',
      noteAuthorId: 'ana',
      replierId: 'follower',
    }),
    'conversations/tip_follower/messages/first': buildMessage('ana'),
  });
  await project.seedDocuments(buildFollowDocuments(['late-follower'], 'ana'));
});

async function reportTarget(reporterId, targetName) {
  const report = { ...TARGETS[targetName], reporterId, reason: 'spam', details: '' };
  return project.readDocument((await storeReport(project.firestore, report)).path);
}

test.each([
  ['stranger', 'person', { handle: 'ana' }],
  ['follower', 'item', { title: 'Heat' }],
  ['follower', 'note', { body: 'Go early.' }],
  ['follower', 'message', { body: 'Thanks!' }],
])('stores a snapshot when %s reports a readable %s', async (reporterId, targetName, snapshot) => {
  expect(await reportTarget(reporterId, targetName)).toMatchObject({
    reportedUserId: 'ana',
    snapshot,
  });
});

test.each([
  ['stranger', 'item'],
  ['blocked', 'item'],
  ['follower', 'private item'],
  ['follower', 'missing item'],
  ['stranger', 'note'],
  ['blocked', 'note'],
  ['late-follower', 'note'],
  ['late-follower', 'message'],
])('stores no snapshot when %s reports an unreadable %s', async (reporterId, targetName) => {
  expect(await reportTarget(reporterId, targetName)).toMatchObject({
    reportedUserId: null,
    snapshot: null,
  });
});

describe('the mail to the operator', () => {
  let creation;
  beforeEach(async () => {
    sendMail.mockReset();
    creation = await project.createDocument('reports/first', { ...TARGETS.item, isMailed: false });
  });

  test('is sent once when the event is delivered twice', async () => {
    await handleReportWrite(project.firestore, creation);
    await handleReportWrite(project.firestore, creation);

    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test('is sent by the retry after an SMTP failure', async () => {
    sendMail.mockRejectedValueOnce(new Error('SMTP is down'));
    await expect(handleReportWrite(project.firestore, creation)).rejects.toThrow('SMTP is down');

    await handleReportWrite(project.firestore, creation);

    expect(sendMail).toHaveBeenCalledTimes(2);
  });
});
