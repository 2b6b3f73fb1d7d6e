import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import type { Insights } from '../../types';
import { formatCount } from '../../utils/money';

const MAX_BAR_HEIGHT = 88;

export function DecadeCard({ decades }: Pick<Insights, 'decades'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, onLayout] = useLayoutWidth(0);
  const [contentWidth, setContentWidth] = useState(0);
  const isScrollable = Math.round(contentWidth - viewportWidth) > 0;
  const maxNoteCount = Math.max(...decades.map(({ noteCount }) => noteCount));

  useEffect(() => {
    scrollRef.current?.scrollToEnd({ animated: false });
  }, [viewportWidth, contentWidth]);

  if (decades.length === 0) {
    return null;
  }
  return (
    <Card title={t('insights.notesByDecade')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={onLayout}
        onContentSizeChange={setContentWidth}
        className="-mx-card"
        contentContainerClassName="grow justify-center px-3"
      >
        {decades.map(({ decade, noteCount }) => {
          const label = t('album.list.decade', { decade });
          return (
            <Pressable
              key={decade}
              role="button"
              aria-label={`${label}, ${t('common.noteCount', {
                count: noteCount,
              })}`}
              onPress={() => navigation.navigate('NoteList', { decade })}
              className="min-w-11 max-w-20 grow items-center justify-end gap-1 px-1 active:opacity-60"
            >
              <Text isNumeric variant="captionMedium">
                {formatCount(noteCount)}
              </Text>
              <View
                className="min-h-1 self-stretch rounded-t bg-accent"
                style={{ height: (MAX_BAR_HEIGHT * noteCount) / maxNoteCount }}
              />
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
      {isScrollable && (
        <Text variant="caption" color="secondary">
          {t('insights.earlierDecades')}
        </Text>
      )}
    </Card>
  );
}
