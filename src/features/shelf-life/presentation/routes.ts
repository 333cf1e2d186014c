export const SHELF_LIFE_ROUTES = {};
