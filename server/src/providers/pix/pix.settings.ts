export const PIX_SETTINGS = {};
