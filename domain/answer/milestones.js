import { compareKeys } from '../../utils/text.js';
import { daysBetween } from './limits.js';

/** The first legal date that has not passed, with the days left to it; or null. */
export function nextMilestone(milestones, day) {
  const [milestone] = milestones
    .filter((each) => each.day >= day)
    .sort((left, right) => compareKeys(left.day, right.day));
  return milestone ? { milestone, daysLeft: daysBetween(day, milestone.day) } : null;
}
