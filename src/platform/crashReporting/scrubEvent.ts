import type { ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';

const SENSITIVE_PATTERNS = [
  // Serialised records, and the excerpts that JSON.parse quotes, can hold any text a user typed.
  /"[\s\S]*/g,
  /Bearer \S+/gi,
  /eyJ[\w.-]+/g,
  /[^\s@]+@[^\s@]+/g,
  /\+?\d[\d ().-]{6,}\d/g,
];

function redactText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result?.replace(pattern, REDACTED), text);
}

/**
 * Drops the parts of an event that can hold records or credentials, and redacts quoted text,
 * tokens, email addresses and phone numbers in its messages.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { request, user, extra, breadcrumbs, logentry, message, exception, ...safeFields } = event;
  return {
    ...safeFields,
    message: redactText(message),
    exception: exception && {
      values: exception.values?.map((error) => ({ ...error, value: redactText(error.value) })),
    },
  };
}
