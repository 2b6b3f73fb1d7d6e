import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipButton } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { isRectified, type NoteSide } from '../noteFacts';
import type { ChecklistItem } from './checklistItems';
import { FeatureCloseUp } from './FeatureCloseUp';
import { Pin } from './Pin';

interface Props {
  item: ChecklistItem;
  sides: NoteSide[];
  /** Null clears the answer. */
  onAnswer: (isSeen: boolean | null) => void;
}

export function ChecklistRow({ item, sides, onAnswer }: Props) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const side = sides
    .filter(isRectified)
    .find(({ side: name }) => name === item.side);
  const caption = [
    item.isKey && t('report.checklist.keyFeature'),
    item.side && t(`report.checklist.onSide.${item.side}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const answers = [
    {
      isSeen: true,
      icon: 'check',
      tone: 'success',
      label: t(`report.checklist.${item.method === 'feel' ? 'felt' : 'seen'}`),
    },
    {
      isSeen: false,
      icon: 'close',
      tone: 'error',
      label: t('report.checklist.missing'),
    },
  ] as const;
  const instructions = <Text variant="small">{item.check}</Text>;

  return (
    <View className="flex-row gap-2.5">
      <Pin item={item} />
      <View className="flex-1">
        <View className="flex-row gap-2.5">
          <View className="flex-1 gap-0.5 pt-0.5">
            <Text variant="label">{item.name}</Text>
            {caption !== '' && (
              <Text variant="caption" color="secondary">
                {caption}
              </Text>
            )}
            {!isNarrow && instructions}
          </View>
          {side && item.position && (
            <FeatureCloseUp image={side.image} position={item.position} />
          )}
        </View>
        {isNarrow && <View className="pt-1">{instructions}</View>}
        <View className="flex-row flex-wrap gap-x-2 pt-0.5">
          {answers.map(({ isSeen, icon, tone, label }) => {
            const isSelected = item.isSeen === isSeen;
            return (
              <ChipButton
                key={label}
                icon={icon}
                label={label}
                accessibilityLabel={t('report.checklist.answerLabel', {
                  answer: label,
                  name: item.name,
                })}
                isSelected={isSelected}
                tone={isSelected ? tone : 'outline'}
                onPress={() => onAnswer(isSelected ? null : isSeen)}
              />
            );
          })}
        </View>
        {item.isSeen === false && (
          <Text variant="small" color={item.isKey ? 'error' : 'warning'}>
            {t(
              `report.checklist.${
                item.isKey ? 'keyMissingAdvice' : 'missingAdvice'
              }`,
            )}
          </Text>
        )}
      </View>
    </View>
  );
}
