/** Without `inert`, the controls inside would stay in the Tab order. */
export const INERT_PROPS = { 'aria-hidden': true, inert: true };
