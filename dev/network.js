const { lanNetwork } = require('lan-network');

const { LOOPBACK_HOST } = require('./backend/settings');

/** Returns the address that servers listen on, the one a phone uses, and Expo's option for it. */
async function chooseNetwork({ isLocalhostOnly }) {
  if (isLocalhostOnly) {
    return { listenHost: LOOPBACK_HOST, phoneHost: LOOPBACK_HOST, hostOption: '--localhost' };
  }
  const { address } = await lanNetwork({ noDhcp: true });
  return { listenHost: '0.0.0.0', phoneHost: address, hostOption: '--lan' };
}

module.exports = { chooseNetwork };
