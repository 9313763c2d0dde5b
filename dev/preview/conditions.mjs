export const CONDITIONS_STORAGE_KEY = 'findling-preview-conditions';

export const SAMPLE_POSITIONS = {
  'Chiado, Lisbon': { lat: 38.7128, lng: -9.1427, accuracyMeters: 12 },
  'Lisbon, approximate': { lat: 38.72, lng: -9.14, accuracyMeters: 3000 },
  Porto: { lat: 41.1456, lng: -8.6146, accuracyMeters: 15 },
  Tokyo: { lat: 35.6654, lng: 139.7707, accuracyMeters: 20 },
  'No fix': null,
};

export const DEFAULT_CONDITIONS = {
  isAirplaneMode: false,
  isDiskFull: false,
  hasLocationServices: true,
  position: SAMPLE_POSITIONS['Chiado, Lisbon'],
  locationPermission: 'granted',
  cameraPermission: 'askable',
  notificationPermission: 'askable',
  /** The state that an 'askable' permission takes when the app requests it. */
  permissionAnswer: 'granted',
};
