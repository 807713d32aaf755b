import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PremiumOffer } from '@/components/paywall/PremiumOffer';
import { createBillingService as createWebBillingService } from '@/lib/billing/billingService.web';
import type { BillingService } from '@/lib/billing/billingTypes';
import { consoleReporter } from '@/lib/crashReports/consoleReporter';
import { i18n } from '@/lib/i18n';
import { provideServices } from '@/lib/services';
import { billingBackend } from '@/store/billing';
import { createHarness } from '@/test/native/billing/billingHarness';

const LEGAL_URLS = { terms: 'https://tarn.test/terms', privacy: 'https://tarn.test/privacy' };

function renderOffer(billing: BillingService) {
  provideServices({
    apiUrl: '',
    billing,
    crashReporter: consoleReporter,
    legalUrls: LEGAL_URLS,
    signInProviders: [],
  });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
          <PremiumOffer title="Title" message="Message" paywallPath="/paywall" />
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </I18nextProvider>,
  );
}

test('the Paywall states the store’s price and that it renews', async () => {
  renderOffer(createHarness().billing);
  expect(await screen.findByText('£34.99 a year. Renews until you cancel.')).toBeVisible();
});

test.each([
  ['Terms of use', LEGAL_URLS.terms],
  ['Privacy policy', LEGAL_URLS.privacy],
])('%s opens the configured address', async (name, expectedUrl) => {
  renderOffer(createHarness().billing);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await screen.findByRole('radio');
  await userEvent.press(screen.getByRole('link', { name }));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('with the web billing service, the Paywall points to the phone app instead of selling', async () => {
  renderOffer(createWebBillingService({ backend: billingBackend, productIds: [] }));
  expect(await screen.findByText('Buy Premium in the phone app')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Buy Premium' })).toBeNull();
});
