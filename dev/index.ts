import { startApp } from '@/startApp';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  crashReporter: { setEnabled: () => {}, recordError: (error) => console.warn('[dev crash report]', error) },
});
