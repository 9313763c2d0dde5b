const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/**
 * Resolves Firestore to its React Native build, which speaks WebChannel as it does on a phone. With
 * the Node build's gRPC streams, the emulator corrupts responses and drops trigger events:
 * https://github.com/firebase/firebase-tools/issues/8654
 */
module.exports = function resolveModule(request, options) {
  const conditions = request === '@firebase/firestore' ? ['react-native'] : options.conditions;
  return resolveWithWorklets(request, { ...options, conditions });
};
