import { useDisplayCurrency } from '../hooks/useDisplayCurrency';
import { Text } from './Text';

export function RateNotice() {
  const { rateNotice } = useDisplayCurrency();
  return rateNotice === null ? null : (
    <Text variant="caption" color="secondary" className="text-center">
      {rateNotice}
    </Text>
  );
}
