/** The accounts that the dev server seeds. */
export const TEST_LOGINS = {
  free: { email: 'free@tarn.test', password: 'free-password' },
  premium: { email: 'premium@tarn.test', password: 'premium-password' },
};
