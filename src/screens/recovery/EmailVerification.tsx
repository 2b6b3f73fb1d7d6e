import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useRequestRecoveryCodeMutation,
  useVerifyRecoveryCodeMutation,
} from '../../store/accountApi';
import type { Schemas } from '../../types';
import { CodeForm, EmailForm } from './RecoveryForms';

interface Props {
  purpose: 'link' | 'restore';
  onVerified: (
    outcome: Schemas['RecoveryResult']['outcome'],
    email: string,
  ) => void;
}

/** Asks for an email address, then for the code that was mailed to it. */
export function EmailVerification({ purpose, onVerified }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [requestCode] = useRequestRecoveryCodeMutation();
  const [verifyCode] = useVerifyRecoveryCodeMutation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(address: string) {
    await requestCode({ email: address }).unwrap();
    setEmail(address);
    setIsCodeSent(true);
  }

  async function submitCode(code: string) {
    const { outcome } = await verifyCode({ email, code }).unwrap();
    onVerified(outcome, email);
  }

  const resend = useAsyncAction(async () => {
    await sendCode(email);
    showToast(t('account.codeResent'));
  });

  if (!isCodeSent) {
    return (
      <>
        <EmptyState
          icon={purpose === 'link' ? 'shield' : 'restore'}
          title={t(`account.${purpose}.heading`)}
          message={t(`account.${purpose}.message`)}
        />
        <EmailForm initialEmail={email} onSubmit={sendCode} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon="mark-email-unread"
        title={t('account.codeHeading')}
        message={t('account.codeMessage', { email })}
      />
      <CodeForm onSubmit={submitCode} />
      {resend.errorMessage && (
        <Notice tone="error" message={resend.errorMessage} />
      )}
      <View>
        <Button
          variant="text"
          label={t('account.resendCode')}
          isLoading={resend.isPending}
          onPress={resend.run}
        />
        <Button
          variant="text"
          label={t('account.changeAddress')}
          onPress={() => setIsCodeSent(false)}
        />
      </View>
    </>
  );
}
