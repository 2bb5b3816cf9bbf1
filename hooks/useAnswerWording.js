import { useTranslation } from 'react-i18next';

import { PLACEHOLDER } from '../domain/answer/answer';
import { findById } from '../domain/catalog';
import { translatedText } from '../domain/translations';
import { translator } from '../i18n';
import { useContent } from './useContent';

// How a date in words ends, in Spanish and in English.
const YEAR = /( de)? \d{4}$/;

/** The app's own sentences name no date, limit or fine, since only content can know them. */
function plainKey({ code, tone, question }) {
  if (code === 'certified') return { success: 'certified', info: 'certifiedIf' }[tone] ?? 'checkThePlate';
  if (['notVmp', 'doubtful', 'unconfirmed'].includes(code)) return code;
  return question === 'hasNumber' ? 'maybeNoCertificate' : 'noCertificate';
}

function plainWording(t, answer, { rules }, language) {
  const key = `answer.plain.${plainKey(answer)}`;
  const rule = answer.code === 'undated' && findById(rules, answer.ruleIds[0]);
  return {
    headline: t(`${key}.headline`),
    text: rule
      ? t(`${key}.withRule`, { title: translatedText(rule, 'title', language) })
      : t(`${key}.text`, { number: answer.values.number ?? t('answer.itsNumber') }),
  };
}

function valueText(t, name, value, today) {
  if (typeof value === 'number') return t('answer.speed', { value });
  if (name === 'number' || name === 'model') return value;
  const date = t('common.date', { date: value });
  return value.slice(0, 4) === today.slice(0, 4) ? date.replace(YEAR, '') : date;
}

/** An assessment's answer as `{ headline, text }`, in any language. */
export function answerWording({ answer, day }, content, language) {
  const t = translator.getFixedT(language);
  const sentence = findById(content.answers, answer.situation);
  const parts = sentence
    ? ['headline', 'text'].map((field) => translatedText(sentence, field, language))
    : [];
  const hasGap = [...parts.join().matchAll(PLACEHOLDER)].some(
    ([, name]) => !['string', 'number'].includes(typeof answer.values[name]),
  );
  if (!sentence || hasGap) return plainWording(t, answer, content, language);

  const [headline, text] = parts.map((part) =>
    part
      .replace(PLACEHOLDER, (_, name) => valueText(t, name, answer.values[name], day))
      .replaceAll(' €', '\u00a0€'),
  );
  return { headline, text };
}

export function useAnswerWording(assessment) {
  const { i18n } = useTranslation();
  const content = useContent();
  return assessment && answerWording(assessment, content, i18n.language);
}
