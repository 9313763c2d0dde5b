import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { deleteAccount } from './account/deleteAccount.js';
export { requestLoginCode } from './auth/requestLoginCode.js';
export { verifyLoginCode } from './auth/verifyLoginCode.js';
export { inspectLink } from './links/inspectLink.js';
export { deleteMedia } from './media/deleteMedia.js';
export { getMedia } from './media/getMedia.js';
export { uploadMedia } from './media/uploadMedia.js';
export { submitReport } from './safety/submitReport.js';
export * from './triggers.js';
