import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { Schemas } from '../../../types';
import { formatGradeRange, GRADES } from './grades';

export function GradeScale({ range }: { range: Schemas['GradeRange'] }) {
  const selectedGrades = GRADES.slice(
    GRADES.indexOf(range.low),
    GRADES.indexOf(range.high) + 1,
  );
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row gap-0.5 overflow-hidden rounded-lg">
        {GRADES.map(grade => {
          const isSelected = selectedGrades.includes(grade);
          const backgroundClass = isSelected ? 'bg-accent' : 'bg-inset';
          return (
            <View
              key={grade}
              className={`min-w-6 grow items-center px-1 py-2 ${backgroundClass}`}
            >
              <Text
                variant="captionMedium"
                color={isSelected ? 'on-brand' : 'secondary'}
                maxFontSizeMultiplier={1.3}
              >
                {grade}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="small">
        <Text variant="label">{formatGradeRange(range)}.</Text>{' '}
        {range.explanation}
      </Text>
    </View>
  );
}
