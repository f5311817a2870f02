export const SEND_SETTINGS = {};
