import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';

import { useDisplayCurrency } from '../hooks/useDisplayCurrency';
import { useIsNarrow } from '../hooks/useIsNarrow';
import type { NoteSummary } from '../types';
import { formatNoteOrigin, type NoteOriginFields } from '../utils/noteText';
import { getFlagCode } from '../utils/flags';
import { Chip } from './Chip';
import { Flag } from './Flag';
import { NoteImage } from './NoteImage';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const TRAITS = ['error', 'star', 'replacement'] as const;
const TRAIT_ICONS = {
  error: 'report',
  star: 'star',
  replacement: 'autorenew',
} as const;

function useThumbnailClasses(): string {
  return useIsNarrow() ? 'h-10 w-14 rounded' : 'h-12 w-[84px] rounded';
}

export function NoteOrigin({
  note,
  isLarge = false,
}: {
  note: NoteOriginFields;
  isLarge?: boolean;
}) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Flag
        countryCode={getFlagCode(note.country, note.countryCode)}
        width={isLarge ? 21 : 18}
      />
      <Text
        variant={isLarge ? 'body' : 'caption'}
        color={isLarge ? 'foreground' : 'secondary'}
        className="shrink"
      >
        {formatNoteOrigin(note)}
      </Text>
    </View>
  );
}

interface Props
  extends Pick<
    PressableProps,
    'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
  > {
  note: NoteSummary;
  /** Defaults to opening the note's Report. */
  onPress?: () => void;
}

export function NoteRow({ note, onPress, ...pressableProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useDisplayCurrency();
  const thumbnailClasses = useThumbnailClasses();
  const trait = TRAITS.find(name => note.traits[name]);
  return (
    <Pressable
      role="button"
      onPress={
        onPress ?? (() => navigation.navigate('Report', { noteId: note.id }))
      }
      className="flex-row items-center gap-3 bg-card px-3 py-2.5 active:bg-inset"
      {...pressableProps}
    >
      <NoteImage imageKey={note.thumbnail.key} className={thumbnailClasses} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" className="shrink">
            {note.denomination}
          </Text>
          <Text
            isNumeric
            variant={note.value ? 'label' : 'caption'}
            color={note.value ? 'foreground' : 'secondary'}
          >
            {note.value ? formatValue(note.value) : t('common.noValue')}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <NoteOrigin note={note} />
          {trait && (
            <Chip
              tone="warning"
              icon={TRAIT_ICONS[trait]}
              label={t(`common.traits.${trait}`)}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}

export function NoteRowsSkeleton({ rowCount }: { rowCount: number }) {
  const thumbnailClasses = useThumbnailClasses();
  return (
    <View className="rounded-card bg-card">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-3 py-2.5">
          <Skeleton className={thumbnailClasses} />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
