const http = require('node:http');

const { TestEnvironment } = require('jest-environment-node');
const { JSDOM, VirtualConsole } = require('jsdom');
const { Agent, setGlobalDispatcher } = require('undici');

const { LOOPBACK_HOST, PORTS } = require('../../dev/backend/settings');

// While a test blocks the event loop, an emulator can close an idle connection, and the next request
// would then be sent on it and fail. So no connection is reused.
http.globalAgent.keepAlive = false;
setGlobalDispatcher(new Agent({ pipelining: 0 }));

/** Node, with the streaming XMLHttpRequest that Firestore's React Native build needs. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  timers = [];

  // The emulator's own origin, because a phone sends no CORS preflight.
  dom = new JSDOM('', {
    url: `http://${LOOPBACK_HOST}:${PORTS.firestore}`,
    virtualConsole: new VirtualConsole(),
  });

  constructor(config, context) {
    super(config, context);
    this.global.XMLHttpRequest = this.dom.window.XMLHttpRequest;
    // The Expo preset replaces `fetch` with a native module. setupEnvironment.js restores this one.
    this.global.nodeFetch = fetch;
    // A closed WebChannel leaves a 45-second timer, which would keep the worker from exiting.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.dom.window.close();
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
