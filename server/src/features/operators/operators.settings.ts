export const CONSOLE_SETTINGS = {};
