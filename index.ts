import { crashReporter } from '@/lib/crashReports/crashReporter';
import { startApp } from '@/startApp';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  crashReporter,
});
