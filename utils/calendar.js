const twoDigits = (number) => String(number).padStart(2, '0');

/** A date picker's choice as `YYYY-MM-DD`, in the device's time zone. */
export const toLocalDay = (date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** Noon, so that no time zone or clock change moves it to another day. */
export function fromLocalDay(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}
