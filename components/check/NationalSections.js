import { useTranslation } from 'react-i18next';

import { STANDING_TONES } from '../../domain/answer/tones';
import { Notice, StatusTag } from '../design-system';
import { InfractionRow, RuleRow } from '../law/LawRows';
import { CheckSection } from './CheckSection';
import { RequirementRow } from './RequirementRow';

const REQUIREMENTS_PREVIEWED = 12;

export function NationalSections({ assessment, requirementsRef }) {
  const { t } = useTranslation();
  const { day, answer, state, requirements, conditions, infractions } = assessment;
  const { untested, unsupported } = conditions;
  const notVmpNote = answer.code === 'notVmp' ? t('check.notVmp') : null;
  const failNote = state === 'fail' ? t('check.onlyIfAllowed') : null;

  const ruleRow = (rule) => <RuleRow key={rule.id} rule={rule} day={day} />;
  const requirementRow = (each) => (
    <RequirementRow key={each.rule?.id ?? each.field} requirement={each} assessment={assessment} />
  );
  const infractionRow = ({ infraction, standing, startsOn }) => (
    <InfractionRow key={infraction.id} infraction={infraction} startsOn={startsOn}>
      {standing && <StatusTag tone={STANDING_TONES[standing]} label={t(`check.standings.${standing}`)} />}
    </InfractionRow>
  );

  return (
    <>
      <CheckSection
        ref={requirementsRef}
        name="requirements"
        note={notVmpNote ? null : t(`check.meanings.${state}`)}
        rows={requirements}
        renderRow={requirementRow}
        preview={REQUIREMENTS_PREVIEWED}
      />
      {!notVmpNote && (
        <CheckSection
          name="unseen"
          note={untested.length > 0 ? t('check.untested') : null}
          rows={untested}
          renderRow={ruleRow}
          preview={0}
        >
          <Notice icon="eye-off-outline" text={t('check.unseen')} />
        </CheckSection>
      )}
      {unsupported.length > 0 && (
        <CheckSection
          name="unsupported"
          note={t('check.unsupported')}
          rows={unsupported}
          renderRow={ruleRow}
        />
      )}
      <CheckSection
        name="permitted"
        note={notVmpNote ?? failNote}
        rows={conditions.permitted}
        renderRow={ruleRow}
      />
      <CheckSection name="prohibited" note={notVmpNote} rows={conditions.prohibited} renderRow={ruleRow} />
      <CheckSection name="restrictions" rows={conditions.restrictions} renderRow={ruleRow} />
      <CheckSection name="infractions" rows={infractions} renderRow={infractionRow} />
    </>
  );
}
