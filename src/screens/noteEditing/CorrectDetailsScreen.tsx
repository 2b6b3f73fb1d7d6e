import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateNoteMutation } from '../../store/noteApi';
import type { Schemas } from '../../types';
import { NoteLoader, type NoteScreenProps } from '../report/NoteLoader';
import { GRADES } from '../report/value/grades';
import { ChoiceRow } from './ChoiceRow';
import {
  correctionsSchema,
  getCorrectionDefaults,
  hasCorrections,
  listChangedCorrections,
  NO_CORRECTIONS,
  PRINTING_ERRORS,
} from './corrections';
import { FormScreen } from './FormScreen';

function CorrectionsForm({ note, title }: NoteScreenProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const [updateNote] = useUpdateNoteMutation();
  const form = useForm({
    resolver: zodResolver(correctionsSchema),
    defaultValues: getCorrectionDefaults(note),
  });
  const { control } = form;
  const gradeOptions = [
    { value: null, label: t('editing.corrections.automaticGrade') },
    ...GRADES.map(grade => ({
      value: grade,
      label: t(`report.grades.${grade}`),
      description: t(`editing.corrections.gradeHints.${grade}`),
    })),
  ];
  const errorOptions = [null, ...PRINTING_ERRORS].map(error => ({
    value: error,
    label: t(`editing.corrections.errors.${error ?? 'none'}`),
  }));

  function saveCorrections(corrections: Schemas['Corrections']) {
    return updateNote({ noteId: note.id, corrections }).unwrap();
  }

  function confirmReset() {
    confirmAction({
      icon: 'undo',
      title: t('editing.corrections.resetTitle'),
      message: t('editing.corrections.resetMessage'),
      confirmLabel: t('editing.corrections.resetConfirm'),
      successMessage: t('editing.corrections.resetDone'),
      action: async () =>
        form.reset(
          getCorrectionDefaults(await saveCorrections(NO_CORRECTIONS)),
        ),
    });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={values => saveCorrections(listChangedCorrections(note, values))}
    >
      <Notice message={t('editing.corrections.introduction')} />
      <Card>
        <FormField
          control={control}
          name="year"
          label={t('editing.fields.year')}
          inputMode="numeric"
          maxLength={4}
        />
        <FormField
          control={control}
          name="serial"
          label={t('report.serial.title')}
          hint={t('editing.corrections.serialHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={30}
        />
      </Card>
      <ListCard>
        <Controller
          control={control}
          name="grade"
          render={({ field: { value, onChange } }) => (
            <ChoiceRow
              label={t('report.value.grade')}
              options={gradeOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
        {(['star', 'replacement'] as const).map(trait => (
          <Controller
            key={trait}
            control={control}
            name={trait}
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label={t(`report.traits.${trait}.name`)}
                value={value}
                onValueChange={onChange}
              />
            )}
          />
        ))}
        <Controller
          control={control}
          name="error"
          render={({ field: { value, onChange } }) => (
            <ChoiceRow
              label={t('editing.corrections.printingError')}
              options={errorOptions}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </ListCard>
      {hasCorrections(note) && (
        <Button
          variant="text"
          icon="undo"
          label={t('editing.corrections.reset')}
          onPress={confirmReset}
        />
      )}
    </FormScreen>
  );
}

export function CorrectDetailsScreen({ route }: ScreenProps<'CorrectDetails'>) {
  const { t } = useTranslation();
  return (
    <NoteLoader
      noteId={route.params.noteId}
      title={t('report.actions.correct')}
      content={CorrectionsForm}
    />
  );
}
