import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BrandGradient } from '../../components/BrandGradient';
import { NoteOrigin } from '../../components/NoteRow';
import { Rosette } from '../../components/Rosette';
import { Text } from '../../components/Text';
import type { Schemas } from '../../types';
import { formatTypeAppearance, getTypeOrigin } from './catalogTypeText';

type CatalogType = Schemas['CatalogType'];

/** The catalog holds no pictures, so a type is depicted by its main colors. */
function ColorSwatch({ colors }: Pick<CatalogType, 'colors'>) {
  const [first, second = first] = colors;
  return (
    <View className="h-10 w-[68px] items-center justify-center overflow-hidden rounded bg-outline">
      {colors.length > 0 && (
        <BrandGradient from={`swatch-${first}`} to={`swatch-${second}`} />
      )}
      <View className="absolute inset-[3px] items-center justify-center rounded-sm border border-on-brand-tint">
        <Rosette size={28} color="on-brand" />
      </View>
    </View>
  );
}

interface Props {
  type: CatalogType;
  onPress: () => void;
}

export function CatalogTypeRow({ type, onPress }: Props) {
  const { t } = useTranslation();
  const appearance = formatTypeAppearance(type);
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 px-3 py-2.5 active:bg-inset"
    >
      <ColorSwatch colors={type.colors} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {type.denomination}
          </Text>
          {type.pickNumber !== null && (
            <Text variant="caption" color="secondary">
              {t('report.identity.pickValue', { number: type.pickNumber })}
            </Text>
          )}
        </View>
        <NoteOrigin note={getTypeOrigin(type)} />
        {appearance !== '' && <Text variant="caption">{appearance}</Text>}
        <Text variant="caption" color="secondary">
          {type.series}
        </Text>
      </View>
    </Pressable>
  );
}
