export const CONNECTION_SETTINGS = {};
