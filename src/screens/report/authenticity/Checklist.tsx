import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { useAnswerChecklistMutation } from '../../../store/noteApi';
import type { Note, Schemas } from '../../../types';
import { groupChecklist, METHOD_ICONS } from './checklistItems';
import { ChecklistRow } from './ChecklistRow';
import { PinnedPhotos } from './PinnedPhotos';
import { Subheading } from './Subheading';
import { getVerdict } from './verdict';

function MethodHeading({ method }: { method: Schemas['CheckMethod'] }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-inset px-2.5 py-1.5">
      <Icon name={METHOD_ICONS[method]} size={18} />
      <Text role="heading" variant="label" className="flex-1">
        {t(`report.checklist.methods.${method}`)}
      </Text>
    </View>
  );
}

/** Repeats the score below the list, where the gauge is out of view. */
function CurrentScore({ authenticity }: Pick<Note, 'authenticity'>) {
  const { t } = useTranslation();
  const { name, color } = getVerdict(authenticity);
  const score = authenticity.score ?? 0;
  return (
    <View aria-live="polite" className="gap-2 border-t border-divider pt-3">
      <Text variant="label" color={color}>
        {t('report.checklist.scoreNow', {
          score,
          verdict: t(`report.authenticity.verdicts.${name}.title`),
        })}
      </Text>
      <ProgressBar fraction={score / 100} color={color} />
    </View>
  );
}

export function Checklist({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showError = useErrorToast();
  const [answerChecklist] = useAnswerChecklistMutation();
  const { id: noteId, sides, authenticity } = note;
  const groups = groupChecklist(authenticity.checklist);
  const items = groups.flatMap(group => group.items);
  const answeredCount = items.filter(item => item.isSeen !== null).length;

  function saveAnswer(itemId: string, isSeen: boolean | null) {
    haptics.trigger('selection');
    answerChecklist({ noteId, itemId, isSeen }).unwrap().catch(showError);
  }

  return (
    <>
      <Subheading
        title={t('report.checklist.title')}
        count={t('report.checklist.progress', {
          answered: answeredCount,
          total: items.length,
        })}
      />
      <Text variant="small" color="secondary" className="-mt-2">
        {t('report.checklist.introduction')}
      </Text>
      <PinnedPhotos items={items} sides={sides} />
      {groups.map(group => (
        <Fragment key={group.method}>
          <MethodHeading method={group.method} />
          {group.items.map(item => (
            <ChecklistRow
              key={item.id}
              item={item}
              sides={sides}
              onAnswer={isSeen => saveAnswer(item.id, isSeen)}
            />
          ))}
        </Fragment>
      ))}
      {answeredCount > 0 && <CurrentScore authenticity={authenticity} />}
    </>
  );
}
