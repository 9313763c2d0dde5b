import { BackendError } from '../../src/domain/errors';

/** Injects network, storage, clock and session faults into one phone. */
export function createFaultInjector(phone) {
  const { device, link } = phone;
  let requestFault = null;
  let stalledRequests = [];
  let hasCrashed = false;
  let clockOffsetMs = 0;

  function stallRequest() {
    return new Promise((resolve) => stalledRequests.push(resolve));
  }

  link.interceptRequest = async ({ methodName, sendRequest }) => {
    if (requestFault === 'stalledRequest') await stallRequest();
    if (requestFault === 'lostReply' && methodName === 'updateRows') {
      link.isServerReachable = false;
      await sendRequest();
      throw new BackendError('unreachable');
    }
    const result = await sendRequest();
    if (requestFault === 'stalledReply') await stallRequest();
    return result;
  };

  async function restartApp() {
    // A process that has ended sends nothing more.
    stalledRequests = [];
    await phone.killApp();
    hasCrashed = false;
    device.storage.setDiskFull(false);
    await phone.runtime.start();
  }

  const faults = {
    disconnect: () => device.network.setConnected(false),
    expireSession: phone.expireSession,
    fillDisk: () => device.storage.setDiskFull(true),
    restart: restartApp,
    loseInternet() {
      link.isServerReachable = false;
    },
    loseReply() {
      requestFault = 'lostReply';
    },
    stallRequests() {
      requestFault = 'stalledRequest';
    },
    stallReplies() {
      requestFault = 'stalledReply';
    },
    setWrongClock(argument) {
      clockOffsetMs = (argument - 2) * 24 * 60 * 60 * 1000;
    },
    crashAfterWrites(writeCount) {
      let remainingWriteCount = writeCount;
      device.storage.beforeWrite = () => {
        remainingWriteCount -= 1;
        hasCrashed ||= remainingWriteCount < 0;
        if (hasCrashed) throw new Error('The process was killed before this write.');
      };
    },
  };

  async function clearFaults() {
    requestFault = null;
    link.isServerReachable = true;
    if (hasCrashed) await restartApp();
    device.storage.setDiskFull(false);
    device.network.setConnected(true);
    for (const resumeRequest of stalledRequests.splice(0)) resumeRequest();
    if (!phone.account.sync.store.getState().isAuthenticated) {
      await phone.authenticate(phone.user.userId);
    }
  }

  return {
    injectFault: (faultName, argument) => faults[faultName](argument),
    clearFaults,
    restartIfCrashed: () => hasCrashed && restartApp(),

    async runOnPhoneClock(runAction) {
      const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + clockOffsetMs);
      try {
        return await runAction();
      } finally {
        clockSpy.mockRestore();
      }
    },
  };
}

export const FAULT_NAMES = [
  'crashAfterWrites',
  'disconnect',
  'expireSession',
  'fillDisk',
  'loseInternet',
  'loseReply',
  'restart',
  'setWrongClock',
  'stallReplies',
  'stallRequests',
];
