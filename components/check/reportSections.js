import { Notice } from '../design-system';
import { InfractionRow, RuleRow } from '../law/LawRows';
import { CheckSection } from './CheckSection';
import { MunicipalSection } from './MunicipalSection';
import { RequirementRow } from './RequirementRow';
import { Verdict } from './Verdict';

const INFRACTIONS_PREVIEWED = 3;

function permittedNote(t, { isVmp, state }) {
  if (!isVmp) return t('check.notVmp');
  return state === 'fail' ? t('check.onlyIfAllowed') : null;
}

/** The parts of a check, in order, for a list that mounts them as they come into view. */
export function reportSections(t, check, listDate) {
  const { vehicle, warning, day, requirements, infractions } = check;
  const ruleRows = (rules) => rules.map((rule) => <RuleRow key={rule.id} rule={rule} day={day} />);
  const section = (name, rows, props) => (
    <CheckSection key={name} title={t(`check.sections.${name}`)} rows={rows} {...props} />
  );

  const requirementRows = requirements.map((requirement) => (
    <RequirementRow
      key={requirement.rule?.id ?? requirement.field}
      requirement={requirement}
      vehicle={vehicle}
      warning={warning}
    />
  ));
  const infractionRows = infractions.map((related) => (
    <InfractionRow key={related.infraction.id} {...related} />
  ));
  const ofFailedRules = infractions.filter((related) => related.followsFailure);

  return [
    <Verdict key="verdict" check={check} listDate={listDate} />,
    section('requirements', requirementRows, { preview: Infinity }),
    section('unseen', ruleRows(check.untested), {
      note: check.untested.length > 0 ? t('check.untested') : null,
      preview: 0,
      children: <Notice icon="eye-off-outline" text={t('check.unseen')} />,
    }),
    section('permitted', ruleRows(check.permitted), { note: permittedNote(t, check) }),
    section('prohibited', ruleRows(check.prohibited)),
    section('restrictions', ruleRows(check.restrictions)),
    section('infractions', infractionRows, {
      preview: Math.max(INFRACTIONS_PREVIEWED, ofFailedRules.length),
    }),
    <MunicipalSection key="municipal" />,
  ];
}
