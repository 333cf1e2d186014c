import {ReceiptReviewScreen} from './screens/ReceiptReviewScreen';

export const RECEIPT_CAPTURE_ROUTES = {ReceiptReview: ReceiptReviewScreen};
