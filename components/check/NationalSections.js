import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../design-system';
import { InfractionRow, RuleRow } from '../law/LawRows';
import { CheckSection, ROWS_PREVIEWED } from './CheckSection';
import { RequirementRow } from './RequirementRow';

function permittedNote(t, { isVmp, state }) {
  if (!isVmp) return t('check.notVmp');
  return state === 'fail' ? t('check.onlyIfAllowed') : null;
}

export const NationalSections = memo(function NationalSections({ check }) {
  const { t } = useTranslation();
  const { vehicle, warning, day, requirements, untested, infractions } = check;
  const ruleRows = (rules) => rules.map((rule) => <RuleRow key={rule.id} rule={rule} day={day} />);
  const requirementRows = requirements.map((each) => (
    <RequirementRow
      key={each.rule?.id ?? each.field}
      requirement={each}
      vehicle={vehicle}
      warning={warning}
    />
  ));
  const ofFailedRules = infractions.filter((related) => related.followsFailure);

  return (
    <>
      <CheckSection name="requirements" rows={requirementRows} preview={Infinity} />
      <CheckSection
        name="unseen"
        rows={ruleRows(untested)}
        preview={0}
        note={untested.length > 0 ? t('check.untested') : null}
      >
        <Notice icon="eye-off-outline" text={t('check.unseen')} />
      </CheckSection>
      <CheckSection name="permitted" rows={ruleRows(check.permitted)} note={permittedNote(t, check)} />
      <CheckSection name="prohibited" rows={ruleRows(check.prohibited)} />
      <CheckSection name="restrictions" rows={ruleRows(check.restrictions)} />
      <CheckSection
        name="infractions"
        rows={infractions.map((related) => (
          <InfractionRow key={related.infraction.id} {...related} />
        ))}
        preview={Math.max(ROWS_PREVIEWED, ofFailedRules.length)}
      />
    </>
  );
});
