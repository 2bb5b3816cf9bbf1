let madridCalendar;

/** The day in Spanish law, as `YYYY-MM-DD`, wherever the phone is. */
export function legalDay(instant) {
  madridCalendar ??= new Intl.DateTimeFormat('en-US', {
    timeZone: 'Europe/Madrid',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = madridCalendar.format(instant).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** The day whose law applies. It cannot be before the content was published, whatever the device says. */
export function dayInForce(deviceDay, publishedAt) {
  const publicationDay = legalDay(Date.parse(publishedAt));
  return deviceDay < publicationDay ? publicationDay : deviceDay;
}

export const isUpcoming = (rule, day) => rule.effectiveFrom > day;

export const hasEnded = (rule, day) => Boolean(rule.effectiveUntil) && rule.effectiveUntil < day;
