import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAddSaleMutation } from '../../store/noteApi';
import { NoteLoader, type NoteScreenProps } from '../report/NoteLoader';
import { DateField } from './DateField';
import {
  allowBlank,
  amountSchema,
  getMoneyDefaults,
  requiredDateSchema,
  requiredTextSchema,
  webUrlSchema,
} from './fieldSchemas';
import { FormScreen } from './FormScreen';
import { MoneyField } from './MoneyField';

const saleSchema = z.object({
  title: requiredTextSchema,
  amount: amountSchema.refine(
    amount => amount > 0,
    i18n.t('editing.fields.amountNotPositive'),
  ),
  currency: z.string(),
  date: requiredDateSchema,
  sourceName: requiredTextSchema,
  url: allowBlank(webUrlSchema),
});

function SaleForm({ note, title }: NoteScreenProps) {
  const { t } = useTranslation();
  const displayCurrency = useDisplayCurrency().currency;
  const [addSale] = useAddSaleMutation();
  const form = useForm({
    resolver: zodResolver(saleSchema),
    defaultValues: {
      ...getMoneyDefaults(null, displayCurrency),
      title: [note.denomination, note.country, note.year]
        .filter(Boolean)
        .join(', '),
      date: null,
      sourceName: '',
      url: '',
    },
  });
  return (
    <FormScreen
      title={title}
      form={form}
      successMessage={t('editing.sale.saved')}
      onSave={({ amount, currency, date, ...texts }) =>
        addSale({
          noteId: note.id,
          price: { amount, currency },
          soldDate: date,
          ...texts,
        }).unwrap()
      }
    >
      <Notice message={t('editing.sale.introduction')} />
      <Card>
        <FormField
          control={form.control}
          name="title"
          label={t('editing.sale.listingTitle')}
          maxLength={200}
        />
        <MoneyField label={t('editing.sale.price')} />
        <DateField label={t('editing.sale.soldDate')} />
        <FormField
          control={form.control}
          name="sourceName"
          label={t('editing.sale.sourceName')}
          placeholder={t('editing.sale.sourcePlaceholder')}
          maxLength={100}
        />
        <FormField
          control={form.control}
          name="url"
          label={t('editing.optional', { label: t('editing.sale.url') })}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={2000}
        />
      </Card>
    </FormScreen>
  );
}

export function RecordSaleScreen({ route }: ScreenProps<'RecordSale'>) {
  const { t } = useTranslation();
  return (
    <NoteLoader
      noteId={route.params.noteId}
      title={t('report.sales.record')}
      content={SaleForm}
    />
  );
}
