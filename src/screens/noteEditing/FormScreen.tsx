import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Note } from '../../types';

interface Props<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** A rejection is shown above the Save button, and the input is kept. */
  onSave: (values: Output) => Promise<Note>;
  /** Defaults to going back. */
  onSaved?: (note: Note) => void;
  successMessage?: string;
}

/** A form with a pinned Save button, which asks before discarding changes. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onSaved,
  successMessage,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const showToast = useToast();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [savedNote, setSavedNote] = useState<Note>();
  const saving = useAsyncAction(async (values: Output) =>
    setSavedNote(await onSave(values)),
  );
  const hasFieldErrors = Object.keys(errors).length > 0;

  usePreventRemove(isDirty && !savedNote, async ({ data }) => {
    const isConfirmed = await showDialog({
      isDestructive: true,
      title: t('editing.discard.title'),
      message: t('editing.discard.message'),
      confirmLabel: t('editing.discard.confirm'),
      cancelLabel: t('editing.discard.cancel'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  const leaveScreen = useEffectEvent((note: Note) => {
    showToast(successMessage ?? t('editing.saved'));
    return onSaved ? onSaved(note) : navigation.goBack();
  });

  // Navigation waits for the render that disables usePreventRemove.
  useEffect(() => {
    if (savedNote) {
      leaveScreen(savedNote);
    }
  }, [savedNote]);

  const errorMessage = hasFieldErrors
    ? t('editing.checkFields')
    : saving.errorMessage;
  return (
    <Screen
      title={title}
      footer={
        <>
          {errorMessage !== null && (
            <Notice tone="error" message={errorMessage} />
          )}
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={form.handleSubmit(values => saving.run(values))}
          />
        </>
      }
    >
      <ScrollContent>
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollContent>
    </Screen>
  );
}
