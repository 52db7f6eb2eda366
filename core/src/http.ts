export const API_ROOT = '/api';
export const DEVICE_ID_HEADER = 'x-device-id';
/** On every API answer, as ISO 8601, so that the app can correct a wrong phone clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
