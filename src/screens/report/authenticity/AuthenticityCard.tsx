import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { LockedSection } from '../../../components/LockedSection';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { Note, Schemas } from '../../../types';
import { isLocked, isReplica } from '../noteFacts';
import { Checklist } from './Checklist';
import { ScoreGauge } from './ScoreGauge';
import { Subheading } from './Subheading';
import { getVerdict } from './verdict';

const OUTCOME_ICONS = {
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'cancel', color: 'error' },
  not_checked: { name: 'help-outline', color: 'secondary' },
} as const;

function PhotoCheckRow({ outcome, summary }: Schemas['PhotoCheck']) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={`${t(`report.authenticity.outcomes.${outcome}`)}: ${summary}`}
      className="flex-row gap-2.5"
    >
      <Icon size={20} {...OUTCOME_ICONS[outcome]} />
      <Text
        variant="small"
        color={outcome === 'not_checked' ? 'secondary' : 'foreground'}
        className="flex-1"
      >
        {summary}
      </Text>
    </View>
  );
}

function PhotoChecks({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { photoChecks } = note.authenticity;
  const [passed, failed] = (['passed', 'failed'] as const).map(outcome =>
    photoChecks.filter(check => check.outcome === outcome),
  );
  // Passed checks would only suggest that a proven replica might be real.
  const isFailuresOnly = isReplica(note) || isLocked(note, 'securityChecks');
  const checks = isFailuresOnly ? failed : photoChecks;
  const total = passed.length + failed.length;
  if (checks.length === 0) {
    return null;
  }
  return (
    <>
      <Subheading
        title={t('report.authenticity.photoChecks')}
        count={
          isFailuresOnly || total === 0
            ? undefined
            : t('report.authenticity.passedCount', {
                passed: passed.length,
                total,
              })
        }
      />
      <View className="gap-2">
        {checks.map(check => (
          <PhotoCheckRow key={check.id} {...check} />
        ))}
      </View>
    </>
  );
}

export function AuthenticityCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { score, checklist } = note.authenticity;
  const verdict = getVerdict(note.authenticity);
  return (
    <Card title={t('report.authenticity.title')}>
      <View className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2">
        {score !== null && <ScoreGauge score={score} color={verdict.color} />}
        <View className="min-w-40 flex-1 gap-1">
          <Text variant="heading" color={verdict.color}>
            {t(`report.authenticity.verdicts.${verdict.name}.title`)}
          </Text>
          <Text variant="small" color="secondary">
            {t(`report.authenticity.verdicts.${verdict.name}.message`)}
          </Text>
        </View>
      </View>
      {verdict.name === 'suspicious' && (
        <Notice tone="error" message={t('report.authenticity.nextSteps')} />
      )}
      <PhotoChecks note={note} />
      {isLocked(note, 'securityChecks') && (
        <LockedSection rowCount={3} label={t('report.authenticity.locked')} />
      )}
      {checklist.length > 0 && <Checklist note={note} />}
    </Card>
  );
}
