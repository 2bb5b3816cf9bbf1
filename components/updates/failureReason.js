export const failureReason = (t, { code, status, settings }) =>
  t(`updates.failures.${code}`, { status, settings: settings?.join(', ') });
