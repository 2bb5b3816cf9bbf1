import { valibotResolver } from '@hookform/resolvers/valibot';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceQuestion, FigureQuestion, NumberQuestion } from '../components/answer/QuestionFields';
import { AppText, ConfirmDialog, Notice, PillButton, ScrollPage } from '../components/design-system';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { ASKED_FIGURES, questionsSchema, toQuestionFields } from '../domain/answer/questions';
import { useAssessment } from '../hooks/useAssessment';
import { useCurrentCheck } from '../hooks/useCurrentCheck';
import { useOpenTab } from '../hooks/useOpenTab';
import { chooseVehicleToCheck, useCheckStore } from '../stores/checkStore';

const resolver = valibotResolver(questionsSchema);

/**
 * The questions about the scooter on Check or, given `clues`, about one that is not there yet. `fields` are answers
 * to start from.
 */
export default function QuestionsScreen({ route, navigation }) {
  const current = useCurrentCheck();
  const choiceCount = useCheckStore((check) => check.choiceCount);
  const { clues: newClues, fields } = route.params;
  const clues = newClues ?? current.clues;
  const withoutAnswers = useAssessment(clues && { ...clues, given: {} });

  function save(given, onDone) {
    if (!newClues) return current.amend({ given }, onDone);
    chooseVehicleToCheck({ ...newClues, given });
    onDone();
  }

  if (!withoutAnswers) return <RemovedByUpdate />;
  return (
    <QuestionsForm
      // Answers typed about one scooter must not pass to the next one chosen.
      key={newClues ? null : choiceCount}
      given={clues.given ?? {}}
      fields={fields}
      known={withoutAnswers}
      isBrief={Boolean(newClues)}
      saveFailed={current.amendFailed}
      onSave={save}
      navigation={navigation}
    />
  );
}

function QuestionsForm({ given, fields, known, isBrief, saveFailed, onSave, navigation }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { control, handleSubmit, formState } = useForm({
    // A saved vehicle can be edited from another tab meanwhile. Untouched fields follow it.
    resetOptions: { keepDirtyValues: true },
    values: { ...toQuestionFields(given, (value) => t('questions.amount', { value })), ...fields },
    resolver,
  });
  const hasNumber = useWatch({ control, name: 'hasNumber' }) === 'yes';
  const [isSaved, setIsSaved] = useState(false);
  const [leaving, setLeaving] = useState(null);
  const { facts, plateNumber } = known.subject;
  const { cutOff } = known.answer.values;

  usePreventRemove(formState.isDirty && !isSaved, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (!isSaved || !navigation.isFocused()) return;
    navigation.goBack();
    openTab('Check');
  }, [isSaved, navigation, openTab]);

  return (
    <ScrollPage>
      <AppText tone="muted">{t('questions.intro')}</AppText>
      <ChoiceQuestion
        control={control}
        name="hasNumber"
        known={plateNumber && { value: plateNumber, source: 'label' }}
      />
      {hasNumber && <NumberQuestion control={control} />}
      {cutOff && (
        <ChoiceQuestion
          control={control}
          name="soldBeforeCutOff"
          values={{ cutOff }}
          known={facts.soldBeforeCutOff}
        />
      )}
      {ASKED_FIGURES.filter((field) => field.decisive || !isBrief).map((field) => (
        <FigureQuestion key={field.name} control={control} field={field} known={facts[field.name]} />
      ))}
      <ChoiceQuestion control={control} name="seat" />
      {saveFailed && <Notice tone="error" text={t('check.amendFailed')} />}
      <PillButton
        label={t('questions.submit')}
        onPress={handleSubmit((answers) => onSave(answers, () => setIsSaved(true)))}
      />
      {leaving && (
        <ConfirmDialog
          destructive
          title={t('questions.discard.title')}
          text={t('questions.discard.text')}
          confirmLabel={t('questions.discard.yes')}
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </ScrollPage>
  );
}
