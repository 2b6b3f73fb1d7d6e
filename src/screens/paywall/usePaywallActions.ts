import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/Dialog';
import { useToast } from '../../components/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootRoutes } from '../../navigation/types';
import { useGetAccountQuery } from '../../store/accountApi';
import {
  usePurchasePlanMutation,
  useRestorePurchaseMutation,
} from '../../store/billingApi';
import type { PlanId } from '../../types';

interface Feedback {
  tone: 'warning' | 'error';
  message: string;
}

export function usePaywallActions() {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const showDialog = useDialog();
  const showToast = useToast();
  const showError = useErrorToast();
  const { data: account } = useGetAccountQuery();
  const [purchasePlan, { isLoading: isPurchasing }] = usePurchasePlanMutation();
  const [restorePurchase, { isLoading: isRestoring }] =
    useRestorePurchaseMutation();
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  function close(message: string) {
    showToast(message);
    // The user may have dismissed the Paywall while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function offerRecoveryEmail() {
    const isAccepted = await showDialog({
      icon: 'mail',
      title: t('account.afterPurchase.title'),
      message: t('account.afterPurchase.message'),
      confirmLabel: t('account.addEmail'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) {
      navigation.navigate('RecoveryEmail');
    }
  }

  async function offerAlbumRestore() {
    const isAccepted = await showDialog({
      icon: 'restore',
      title: t('paywall.nothingToRestore.title'),
      message: t('paywall.nothingToRestore.message'),
      confirmLabel: t('paywall.nothingToRestore.confirm'),
    });
    if (isAccepted) {
      navigation.replace('RestoreAlbum');
    }
  }

  async function purchase(planId: PlanId) {
    setFeedback(null);
    const { data: outcome, error } = await purchasePlan(planId);
    if (!outcome) {
      setFeedback({ tone: 'error', message: getErrorMessage(error) });
    } else if (outcome !== 'success') {
      setFeedback({
        tone: 'warning',
        message: t(`paywall.outcomes.${outcome}`),
      });
    } else {
      close(t('paywall.outcomes.success'));
      if (account?.recoveryEmail === null) {
        await offerRecoveryEmail();
      }
    }
  }

  async function restore() {
    setFeedback(null);
    const { data: entitlement, error } = await restorePurchase();
    if (!entitlement) {
      showError(error);
    } else if (entitlement.isPremium) {
      close(t('paywall.restored'));
    } else {
      await offerAlbumRestore();
    }
  }

  return { purchase, restore, isPurchasing, isRestoring, feedback };
}
