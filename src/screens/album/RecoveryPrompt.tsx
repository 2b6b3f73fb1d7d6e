import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { TopicCard } from '../../components/TopicCard';
import { useGetAccountQuery } from '../../store/accountApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';

const MIN_NOTE_COUNT = 3;

export function RecoveryPrompt({ noteCount }: { noteCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { data: account } = useGetAccountQuery();
  const { isRecoveryPromptDismissed } = useAppSelector(selectPreferences);

  if (
    noteCount < MIN_NOTE_COUNT ||
    isRecoveryPromptDismissed ||
    account?.recoveryEmail !== null
  ) {
    return null;
  }
  return (
    <TopicCard
      icon="shield"
      title={t('account.prompt.title')}
      message={t('account.prompt.message')}
    >
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="text"
          className="flex-1"
          label={t('common.notNow')}
          onPress={() =>
            dispatch(preferencesChanged({ isRecoveryPromptDismissed: true }))
          }
        />
        <Button
          isCompact
          variant="secondary"
          className="flex-1"
          label={t('account.prompt.action')}
          onPress={() => navigation.navigate('RecoveryEmail')}
        />
      </View>
    </TopicCard>
  );
}
