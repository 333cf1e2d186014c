export const RECEIPT_CAPTURE_ROUTES = {};
