import * as Sentry from '@sentry/react-native';
import {isAxiosError} from 'axios';

import type {CrashReporter} from '../platform';

const ROUTE_CATEGORY = 'route';
const MIN_TOKEN_LENGTH = 32;

/** Native crash reports bypass `beforeBreadcrumb` and `beforeSend`. */
const NATIVE_BREADCRUMB_OPTIONS: Sentry.ReactNativeOptions = {
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
};

function isRouteBreadcrumb(breadcrumb: Sentry.Breadcrumb) {
  return breadcrumb.category === ROUTE_CATEGORY;
}

/** Replaces each word that could be a barcode, an amount or a token. */
function redactMessage(message: string | undefined) {
  return message?.replace(/\S+/g, word =>
    /\d/.test(word) || word.length >= MIN_TOKEN_LENGTH ? '[redacted]' : word,
  );
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    breadcrumbs: event.breadcrumbs?.filter(isRouteBreadcrumb),
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: redactMessage(exception.value),
      })),
    },
    // Holds the fields of a thrown object that is not an Error.
    extra: undefined,
  };
}

/**
 * Starts Sentry and returns the crash reporter. With no `dsn`, Sentry stays off
 * and the reporter sends nothing.
 */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      ...NATIVE_BREADCRUMB_OPTIONS,
      dsn,
      integrations: [
        Sentry.breadcrumbsIntegration({
          console: false,
          fetch: false,
          xhr: false,
        }),
      ],
      beforeBreadcrumb: breadcrumb =>
        isRouteBreadcrumb(breadcrumb) ? breadcrumb : null,
      // An axios error carries the request's URL, body and headers.
      beforeSend: (event, hint) =>
        isAxiosError(hint.originalException) ? null : redactEvent(event),
    });
  }

  return {
    reportError: error => Sentry.captureException(error),
    recordNavigation: routeName =>
      Sentry.addBreadcrumb({category: ROUTE_CATEGORY, message: routeName}),
  };
}
