import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateNoteMutation } from '../../store/noteApi';
import { NoteLoader, type NoteScreenProps } from '../report/NoteLoader';
import { getMoneyDefaults, optionalMoneyFields, toMoney } from './fieldSchemas';
import { FormScreen } from './FormScreen';
import { MoneyField } from './MoneyField';

const NO_CERTIFICATE = { company: '', grade: '', number: '' };

/** All fields blank means no certificate; otherwise the company and grade are required. */
const certificateSchema = z
  .object({
    company: z.string().trim(),
    grade: z.string().trim(),
    number: z.string().trim(),
  })
  .transform(fields => (Object.values(fields).some(Boolean) ? fields : null))
  .refine(certificate => certificate?.company !== '', {
    path: ['company'],
    message: i18n.t('editing.fields.required'),
  })
  .refine(certificate => certificate?.grade !== '', {
    path: ['grade'],
    message: i18n.t('editing.fields.required'),
  });

const ownValueSchema = z.object({
  ...optionalMoneyFields,
  certificate: certificateSchema,
});

function OwnValueForm({ note, title }: NoteScreenProps) {
  const { t } = useTranslation();
  const displayCurrency = useDisplayCurrency().currency;
  const [updateNote] = useUpdateNoteMutation();
  const form = useForm({
    resolver: zodResolver(ownValueSchema),
    defaultValues: {
      ...getMoneyDefaults(note.ownValue, displayCurrency),
      certificate: note.certificate ?? NO_CERTIFICATE,
    },
  });
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={({ amount, currency, certificate }) =>
        updateNote({
          noteId: note.id,
          ownValue: toMoney(amount, currency),
          certificate,
        }).unwrap()
      }
    >
      <Card>
        <MoneyField label={t('editing.ownValue.amount')} />
        <Text variant="caption" color="secondary">
          {t('editing.ownValue.hint')}
        </Text>
      </Card>
      <Card title={t('editing.ownValue.certificate')}>
        <Text variant="small" color="secondary" className="-mt-2">
          {t('editing.ownValue.certificateHint')}
        </Text>
        <FormField
          control={form.control}
          name="certificate.company"
          label={t('editing.ownValue.company')}
          placeholder={t('editing.ownValue.companyPlaceholder')}
          autoCorrect={false}
          maxLength={60}
        />
        <FormField
          control={form.control}
          name="certificate.grade"
          label={t('editing.ownValue.grade')}
          placeholder={t('editing.ownValue.gradePlaceholder')}
          autoCorrect={false}
          maxLength={40}
        />
        <FormField
          control={form.control}
          name="certificate.number"
          label={t('editing.ownValue.number')}
          autoCorrect={false}
          maxLength={40}
        />
      </Card>
    </FormScreen>
  );
}

export function OwnValueScreen({ route }: ScreenProps<'OwnValue'>) {
  const { t } = useTranslation();
  return (
    <NoteLoader
      noteId={route.params.noteId}
      title={t('editing.ownValue.title')}
      content={OwnValueForm}
    />
  );
}
