import type * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { scrubReport } from './crashScrubbing';

let sentry: Promise<typeof Sentry | undefined> | undefined;

/** Sentry is fetched only when it is wanted, which keeps it out of the web app's first load. */
export function startCrashReports(dsn: string): void {
  sentry ??= import('@sentry/react-native').then(
    (client) => {
      client.init({
        dsn,
        release: `cemetery-plot-records@${Constants.expoConfig?.version}`,
        beforeSend: scrubReport,
        // Native crashes are sent without `beforeSend`, so nothing may be gathered for them either.
        maxBreadcrumbs: 0,
        sendDefaultPii: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        enableCaptureFailedRequests: false,
        sendClientReports: false,
      });
      return client;
    },
    () => undefined,
  );
}

export function reportCrash(error: unknown): void {
  void sentry?.then((client) => client?.captureException(error));
}
