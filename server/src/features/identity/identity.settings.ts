export const IDENTITY_SETTINGS = {};
