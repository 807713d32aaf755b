/** The dev server's route for the receipt that the stand-in store account holds. */
export const STORE_ACCOUNT_PATH = '/dev-store/receipt';
