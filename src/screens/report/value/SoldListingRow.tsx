import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useDisplayCurrency } from '../../../hooks/useDisplayCurrency';
import { useRemoveSaleMutation } from '../../../store/noteApi';
import type { Schemas } from '../../../types';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

const WEB_URL_PATTERN = /^https?:\/\//i;

interface Props {
  noteId: string;
  listing: Schemas['SoldListing'];
}

export function SoldListingRow({ noteId, listing }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const confirmAction = useConfirmedAction();
  const { currency, formatUsd } = useDisplayCurrency();
  const [removeSale] = useRemoveSaleMutation();
  const { title, price, isOwn } = listing;
  const url = listing.url ?? '';
  const hasLink = WEB_URL_PATTERN.test(url);

  function openListing() {
    Linking.openURL(url).catch(() =>
      showToast(t('report.sales.openFailed'), 'error'),
    );
  }

  function confirmRemoval() {
    confirmAction({
      icon: 'delete',
      isDestructive: true,
      title: t('report.sales.removeTitle'),
      message: t('report.sales.removeMessage'),
      confirmLabel: t('report.sales.removeConfirm'),
      successMessage: t('report.sales.removed'),
      action: () => removeSale({ noteId, saleId: listing.id }).unwrap(),
    });
  }

  return (
    <View className="flex-row items-center border-b border-divider">
      <Pressable
        role={hasLink ? 'link' : undefined}
        disabled={!hasLink}
        onPress={openListing}
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="label" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            <Text
              variant={hasLink ? 'captionMedium' : 'caption'}
              color={hasLink ? 'primary' : 'secondary'}
            >
              {listing.sourceName}
              {hasLink && ' ↗\ufe0e'}
            </Text>{' '}
            · {formatDate(listing.soldDate)}
            {isOwn && ` · ${t('report.sales.own')}`}
          </Text>
        </View>
        <Text isNumeric variant="strong">
          {price.currency === currency
            ? formatMoney(price.amount, currency)
            : formatUsd(listing.priceUsd)}
        </Text>
      </Pressable>
      {isOwn && (
        <IconButton
          icon="delete-outline"
          color="secondary"
          accessibilityLabel={t('report.sales.remove', { title })}
          className="-mr-2.5"
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
}
