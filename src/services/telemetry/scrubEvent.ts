/**
 * Crash reports keep only the members listed here. Free text cannot be searched reliably for a
 * postal address or a chat message, so none is sent, not even an error's message.
 */
import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const HTTP_CATEGORIES = ['fetch', 'xhr', 'http'];

/** Returns "/users" for "https://api.example/users/mara?q=text". */
function getResourcePath(url: unknown): string | undefined {
  return /^https?:\/\/[^/]+(\/[a-z-]+)(?:[/?]|$)/.exec(String(url))?.[1];
}

/** Keeps the method, resource and status of a request. Drops every other breadcrumb. */
export function scrubBreadcrumb({ category = '', timestamp, data }: Breadcrumb): Breadcrumb | null {
  if (!HTTP_CATEGORIES.includes(category)) return null;
  return {
    category,
    timestamp,
    data: {
      method: data?.method,
      status_code: data?.status_code,
      resource: data?.resource ?? getResourcePath(data?.url),
    },
  };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  const { os, device, app } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    contexts: {
      os,
      device: { model: device?.model, family: device?.family },
      app: { app_version: app?.app_version, app_identifier: app?.app_identifier },
    },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        mechanism: exception.mechanism,
        stacktrace: exception.stacktrace,
      })),
    },
  };
}
