const BASE_PORTS = {
  auth: 9000,
  firestore: 9001,
  firestoreWebSocket: 9002,
  functions: 9003,
  hub: 9004,
  logging: 9005,
  eventarc: 9006,
  tasks: 9007,
  smtp: 9008,
  metro: 8081,
  preview: 8082,
};

function getPorts(portOffset) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}

module.exports = { BASE_PORTS, getPorts };
