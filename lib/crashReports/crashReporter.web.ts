// Crashlytics has no web SDK.
export { consoleReporter as crashReporter } from '@/lib/crashReports/consoleReporter';
