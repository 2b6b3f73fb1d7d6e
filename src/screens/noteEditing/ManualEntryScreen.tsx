import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { ChipButton } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import type { ScreenProps } from '../../navigation/types';
import { useListCountriesQuery } from '../../store/catalogApi';
import {
  findCountry,
  suggestCountries,
  suggestDenominations,
} from './countrySuggestions';
import { allowBlank, requiredTextSchema, yearSchema } from './fieldSchemas';
import { FormScreen } from './FormScreen';
import { useIdentityTarget } from './useIdentityTarget';
import { useTargetNote } from './useTargetNote';

/** Matches the "P-" of "P-91", but not the P of a number such as "PS101". */
const PICK_PREFIX_PATTERN = /^P(?:[-#\s]+|(?=\d))/i;

const entrySchema = z.object({
  country: requiredTextSchema,
  denomination: requiredTextSchema,
  year: allowBlank(yearSchema),
  pickNumber: z
    .string()
    .trim()
    .transform(text => text.replace(PICK_PREFIX_PATTERN, '') || null),
});

interface SuggestionsProps {
  values: string[];
  onSelect: (value: string) => void;
}

function Suggestions({ values, onSelect }: SuggestionsProps) {
  return (
    values.length > 0 && (
      <View className="-my-2 flex-row flex-wrap gap-x-2">
        {values.map(value => (
          <ChipButton
            key={value}
            tone="primary"
            label={value}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    )
  );
}

export function ManualEntryScreen({ route }: ScreenProps<'ManualEntry'>) {
  const { t } = useTranslation();
  const note = useTargetNote(route.params);
  const { saveIdentity, openReport } = useIdentityTarget(route.params);
  const { data: countries = [] } = useListCountriesQuery();
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: {
      country: note?.country ?? '',
      denomination: note?.denomination ?? '',
      year: note?.year?.toString() ?? '',
      pickNumber: note?.corrections.manualEntry?.pickNumber ?? '',
    },
  });
  const [countryText, denominationText] = form.watch([
    'country',
    'denomination',
  ]);
  const catalogCountry = findCountry(countries, countryText);

  function setField(name: 'country' | 'denomination', value: string) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function saveEntry({
    year,
    country,
    ...entry
  }: z.output<typeof entrySchema>) {
    // The note's own country is known even while the list has not loaded.
    const knownCountry =
      catalogCountry ?? (country === note?.country ? note : undefined);
    return saveIdentity({
      year,
      manualEntry: {
        ...entry,
        country: knownCountry?.country ?? country,
        countryCode: knownCountry?.countryCode ?? null,
      },
    });
  }

  return (
    <FormScreen
      title={t('editing.manual.title')}
      form={form}
      onSave={saveEntry}
      onSaved={openReport}
    >
      <Notice message={t('editing.manual.introduction')} />
      <Card>
        <FormField
          control={form.control}
          name="country"
          label={t('editing.manual.country')}
          autoCapitalize="words"
          maxLength={80}
        />
        <Suggestions
          values={suggestCountries(countries, countryText)}
          onSelect={value => setField('country', value)}
        />
        <FormField
          control={form.control}
          name="denomination"
          label={t('editing.manual.denomination')}
          placeholder={t('editing.manual.denominationPlaceholder')}
          autoCapitalize="words"
          maxLength={80}
        />
        <Suggestions
          values={suggestDenominations(catalogCountry, denominationText)}
          onSelect={value => setField('denomination', value)}
        />
        <FormField
          control={form.control}
          name="year"
          label={t('editing.optional', { label: t('editing.fields.year') })}
          inputMode="numeric"
          maxLength={4}
        />
        <FormField
          control={form.control}
          name="pickNumber"
          label={t('editing.optional', {
            label: t('report.identity.pickNumber'),
          })}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={20}
        />
      </Card>
    </FormScreen>
  );
}
