const OTHER_TOPIC = 'other';

/** The headings of the Rules lists, in the order shown. */
export const TOPICS = [
  'certificate',
  'paperwork',
  'performance',
  'protection',
  'rider',
  'places',
  'traffic',
  'equipment',
  'build',
  'cargo',
  'transport',
  'ownership',
  'fines',
  OTHER_TOPIC,
];

const topicOf = ({ row }) => (TOPICS.includes(row.topic) ? row.topic : OTHER_TOPIC);

/**
 * Entries with no topic, or one that this version does not know, come last.
 * @param {import('./entries.js').LawEntry[]} entries
 */
export const groupByTopic = (entries) =>
  TOPICS.map((topic) => ({ topic, entries: entries.filter((entry) => topicOf(entry) === topic) })).filter(
    (group) => group.entries.length > 0,
  );
