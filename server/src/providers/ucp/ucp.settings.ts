export const SHOP_SETTINGS = {};
