import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateNoteMutation } from '../../store/noteApi';
import { NoteLoader, type NoteScreenProps } from '../report/NoteLoader';
import { DateField } from './DateField';
import {
  getMoneyDefaults,
  optionalDateSchema,
  optionalMoneyFields,
  toMoney,
} from './fieldSchemas';
import { FormScreen } from './FormScreen';
import { MoneyField } from './MoneyField';

const notesSchema = z.object({
  ...optionalMoneyFields,
  userNotes: z.string().trim(),
  date: optionalDateSchema,
  storageLocation: z.string().trim(),
});

function NotesForm({ note, title }: NoteScreenProps) {
  const { t } = useTranslation();
  const displayCurrency = useDisplayCurrency().currency;
  const [updateNote] = useUpdateNoteMutation();
  const form = useForm({
    resolver: zodResolver(notesSchema),
    defaultValues: {
      ...getMoneyDefaults(note.pricePaid, displayCurrency),
      userNotes: note.userNotes,
      date: note.acquiredOn,
      storageLocation: note.storageLocation,
    },
  });
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={({ amount, currency, date, ...texts }) =>
        updateNote({
          noteId: note.id,
          pricePaid: toMoney(amount, currency),
          acquiredOn: date,
          ...texts,
        }).unwrap()
      }
    >
      <Card>
        <FormField
          multiline
          control={form.control}
          name="userNotes"
          label={t('editing.notes.notes')}
          placeholder={t('editing.notes.placeholder')}
          maxLength={2000}
        />
      </Card>
      <Card>
        <MoneyField label={t('report.owner.pricePaid')} />
        <DateField isClearable label={t('editing.notes.acquiredOn')} />
        <FormField
          control={form.control}
          name="storageLocation"
          label={t('editing.notes.storageLocation')}
          placeholder={t('editing.notes.storagePlaceholder')}
          maxLength={200}
        />
      </Card>
    </FormScreen>
  );
}

export function EditNotesScreen({ route }: ScreenProps<'EditNotes'>) {
  const { t } = useTranslation();
  return (
    <NoteLoader
      noteId={route.params.noteId}
      title={t('report.actions.editNotes')}
      content={NotesForm}
    />
  );
}
