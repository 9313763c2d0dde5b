import { createEmitter } from './emitter';

export function createFakeShares() {
  const emitter = createEmitter();
  let launchShare = null;

  const shares = {
    sharedTexts: [],
    returnCount: 0,

    subscribe(listener) {
      if (launchShare) listener(launchShare);
      launchShare = null;
      return emitter.subscribe(listener);
    },
    async returnToSourceApp() {
      shares.returnCount += 1;
    },
    shareText: async (text) => shares.sharedTexts.push(text),

    /** Shares into the app. While the app is not running, the share waits for its launch. */
    async receiveShare({ text = '', title = '', imageUris = [] }) {
      const share = { text, title, imageUris };
      if (emitter.hasListeners()) await emitter.emit(share);
      else launchShare = share;
    },
  };
  return shares;
}
