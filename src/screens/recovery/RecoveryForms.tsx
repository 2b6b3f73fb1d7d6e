import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(i18n.t('account.emailInvalid'))),
});

const codeSchema = z.object({
  code: z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, i18n.t('account.codeInvalid')),
});

interface FormProps {
  /** A rejection is shown as the field's error. */
  onSubmit: (value: string) => Promise<void>;
}

export function EmailForm({
  initialEmail,
  onSubmit,
}: FormProps & { initialEmail: string }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = form.handleSubmit(({ email }) =>
    onSubmit(email).catch(error =>
      form.setError('email', { message: getErrorMessage(error) }),
    ),
  );
  return (
    <Card>
      <FormField
        control={form.control}
        name="email"
        label={t('account.emailLabel')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('account.sendCode')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}

export function CodeForm({ onSubmit }: FormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const submit = form.handleSubmit(({ code }) =>
    onSubmit(code).catch(error =>
      form.setError('code', { message: getErrorMessage(error) }),
    ),
  );
  return (
    <Card>
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label={t('account.codeLabel')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('account.verify')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}
