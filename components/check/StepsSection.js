import { useTranslation } from 'react-i18next';

import { CheckSection } from './CheckSection';
import { StepRow } from './StepRow';

const STEPS_PREVIEWED = 5;

/** The owner's duties, then their options. `doneSteps` is null unless the vehicle is saved. */
export function StepsSection({ assessment, doneSteps, onChange }) {
  const { t } = useTranslation();
  const { steps, insurance } = assessment;
  const duties = steps.filter((step) => !step.optional);
  const options = steps.filter((step) => step.optional);
  const toggle = (id) =>
    onChange(doneSteps.includes(id) ? doneSteps.filter((each) => each !== id) : [...doneSteps, id]);

  const stepRow = (step) => (
    <StepRow
      key={step.id}
      step={step}
      isNearLimit={insurance.isNearLimit}
      isDone={doneSteps?.includes(step.id)}
      onToggle={doneSteps && !step.optional ? () => toggle(step.id) : null}
    />
  );
  return (
    <>
      {duties.length > 0 && (
        <CheckSection
          name="steps"
          note={doneSteps ? null : t('steps.saveToTick')}
          rows={duties}
          renderRow={stepRow}
          preview={STEPS_PREVIEWED}
        />
      )}
      {options.length > 0 && (
        <CheckSection name="options" rows={options} renderRow={stepRow} preview={STEPS_PREVIEWED} />
      )}
    </>
  );
}
