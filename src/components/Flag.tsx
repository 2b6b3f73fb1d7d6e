import * as flags from 'country-flag-icons/string/3x2';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Icon } from './Icon';

const FLAG_XML: Partial<Record<string, string>> = flags;

interface Props {
  /** ISO 3166-1 alpha-2 code. A former state or null gets a neutral badge. */
  countryCode: string | null | undefined;
  width?: number;
}

export function Flag({ countryCode, width = 18 }: Props) {
  const xml = countryCode ? FLAG_XML[countryCode] : undefined;
  const height = (width * 2) / 3;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-sm bg-divider"
      style={{ width, height }}
    >
      {xml ? (
        <SvgXml xml={xml} width={width} height={height} />
      ) : (
        <Icon name="account-balance" size={height - 2} color="secondary" />
      )}
      <View className="absolute inset-0 rounded-sm border-[0.5px] border-divider" />
    </View>
  );
}
