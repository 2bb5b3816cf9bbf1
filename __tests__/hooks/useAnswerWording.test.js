import { assess } from '../../domain/answer/assess';
import { ASKED_FIGURES, CHOICES, repliesTo } from '../../domain/answer/questions';
import { SITUATIONS } from '../../domain/answer/situations';
import { BADGE_KEYS, STANDING_TONES } from '../../domain/answer/tones';
import { validateBundle } from '../../domain/bundle/validate';
import { FACT_NAMES } from '../../domain/vehicleFields';
import { answerWording } from '../../hooks/useAnswerWording';
import { translator } from '../../i18n';
import { builtContent } from '../support/builtContent';

const MAX_WORDS = 30;
const day = '2027-01-08';
const content = validateBundle(builtContent()).bundle;
const withoutAnswers = { ...content, answers: [], limits: [], steps: [] };

const countWords = (text) => text.match(/\S*[\p{L}\d]\S*/gu).length;
const inOneLine = ({ headline, text }) => `${headline}. ${text}`;
const said = (clues, language, from = content) =>
  inOneLine(answerWording(assess(clues, from, day), from, language));

const [longestNamed] = content.vehicles
  .filter((vehicle) => vehicle.certificateNo)
  .map(({ id }) => assess({ vehicleId: id, given: { maxSpeedKmh: 45 } }, content, day).answer.values)
  .sort((left, right) => countWords(right.model) - countWords(left.model));

describe.each(['en', 'es'])('in %s', (language) => {
  test.each([
    ['the content', content],
    ['the app', withoutAnswers],
  ])(`every answer of %s is whole, in ${MAX_WORDS} words at most`, (_name, from) => {
    const sentences = Object.entries(SITUATIONS).map(([situation, fields]) => {
      const answer = { ...fields, situation, values: longestNamed, ruleIds: ['no-certificate-ban'] };
      return inOneLine(answerWording({ answer, day }, from, language));
    });
    expect(sentences.filter((text) => countWords(text) > MAX_WORDS)).toEqual([]);
    expect(sentences.filter((text) => /[{}]|null|undefined|answer\./.test(text))).toEqual([]);
  });
});

test('a date of this year has no year, and any other keeps it', () => {
  expect(said({ vehicleId: 'a1129' }, 'es')).toBe(
    'Modelo certificado. El 22 de enero no te afecta si tu placa dice A1129.',
  );
  expect(said({ vehicleId: 'xiaomi-mi-scooter-m365' }, 'en')).toMatch(
    /until 21 January\. .* 22 January 2024 /,
  );
});

test('a sentence names the amount of its own fine', () => {
  for (const { text, translations, infractionId } of content.answers.filter((row) =>
    row.text.includes('€'),
  )) {
    const { amount } = content.infractions.find(({ id }) => id === infractionId);
    expect(text).toContain(`€${amount}`);
    expect(translations.es.text).toMatch(new RegExp(`${amount}\\s€`));
  }
});

test('content stored by release 1.0.0 is answered with its own dated rule, and no fine', () => {
  expect(said({ vehicleId: 'xiaomi-mi-scooter-m365' }, 'en', withoutAnswers)).toMatch(
    /^It has no certificate\. Read today’s rule before you ride: “.*January 2027.*”\.$/,
  );
});

test('a sentence that mentions what this version does not know gives way to a plain one', () => {
  const answers = [{ id: 'certified-if-plate', headline: 'Fine', text: 'Until {inspection}', ruleIds: [] }];
  expect(said({ vehicleId: 'a1129' }, 'en', { ...content, answers })).toBe(
    'Certified model. That covers your scooter if its plate says A1129.',
  );
});

test('every code has its string', () => {
  const questions = Object.values(SITUATIONS).flatMap(({ question }) => question ?? []);
  const asked = [...Object.keys(CHOICES), ...ASKED_FIGURES.map(({ name }) => name)];
  const keys = [
    ...BADGE_KEYS.flatMap((key) => [`vehicle.certificateStatus.${key}`, `vehicle.statusReasons.${key}`]),
    ...FACT_NAMES.map((name) => `vehicle.fields.${name}`),
    ...Object.keys(STANDING_TONES).map((standing) => `check.standings.${standing}`),
    ...questions.map((question) => `answer.questions.${question}`),
    ...questions
      .flatMap((question) => repliesTo({ question, values: {} }))
      .map(({ name }) => `answer.replies.${name}`),
    ...asked.flatMap((name) => [`questions.${name}.label`, `questions.${name}.hint`]),
    ...Object.values(CHOICES)
      .flatMap(Object.keys)
      .map((option) => `questions.options.${option}`),
  ];
  expect(keys.filter((key) => !translator.exists(key))).toEqual([]);
});
