import { ApiError } from '@/lib/api/ApiError';
import { redactError } from '@/lib/crashReports/redactError';

async function loadReporter(hasFirebaseFiles: boolean) {
  const sdk = {
    getCrashlytics: () => 'instance',
    setCrashlyticsCollectionEnabled: jest.fn(),
    deleteUnsentReports: jest.fn(),
    recordError: jest.fn(),
  };
  const loadSdk = jest.fn(() => sdk);
  jest.resetModules();
  jest.doMock('@react-native-firebase/crashlytics', loadSdk);
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasFirebaseFiles } } }));
  const { crashReporter } = await import('@/lib/crashReports/crashReporter');
  return { crashReporter, sdk, loadSdk };
}

function serializeError(error: Error) {
  return JSON.stringify({ ...error, message: error.message, stack: error.stack, cause: error.cause });
}

describe('crashReporter', () => {
  test('never loads the SDK in a build without the Firebase files', async () => {
    const { crashReporter, loadSdk } = await loadReporter(false);
    crashReporter.setEnabled(true);
    expect(loadSdk).not.toHaveBeenCalled();
  });

  test('records nothing before the preference is known', async () => {
    const { crashReporter, sdk } = await loadReporter(true);
    crashReporter.recordError(new Error('early'));
    expect(sdk.recordError).not.toHaveBeenCalled();
  });

  test('records nothing after it is disabled', async () => {
    const { crashReporter, sdk } = await loadReporter(true);
    crashReporter.setEnabled(true);
    crashReporter.setEnabled(false);
    crashReporter.recordError(new Error('late'));
    expect(sdk.recordError).not.toHaveBeenCalled();
  });

  test('disabling stops native collection and deletes stored reports', async () => {
    const { crashReporter, sdk } = await loadReporter(true);
    crashReporter.setEnabled(false);
    expect(sdk.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith('instance', false);
    expect(sdk.deleteUnsentReports).toHaveBeenCalledWith('instance');
  });

  test('sends neither the request body nor the token of an HTTP error', async () => {
    const { crashReporter, sdk } = await loadReporter(true);
    const config = { data: '{"answers":"secret"}', headers: { Authorization: 'Bearer secret' } };
    crashReporter.setEnabled(true);
    crashReporter.recordError(Object.assign(new Error('Network Error', { cause: config }), { config }));
    expect(serializeError(sdk.recordError.mock.calls[0][1])).not.toContain('secret');
  });
});

describe('redactError', () => {
  test('drops a message, also a line of it that resembles a stack frame', () => {
    const error = new SyntaxError('Unexpected token in "secret"\n    at secret');
    expect(serializeError(redactError(error))).not.toContain('secret');
  });

  test('keeps the stack frames of the original', () => {
    function createOriginalError() {
      return new Error('failure');
    }
    expect(redactError(createOriginalError()).stack).toContain('at createOriginalError');
  });

  test('keeps the name and code of an ApiError', () => {
    expect(redactError(new ApiError('clock_skew')).message).toBe('ApiError: clock_skew');
  });

  test('keeps only the type of a thrown value', () => {
    expect(redactError('secret').message).toBe('thrown value of type string');
  });
});
