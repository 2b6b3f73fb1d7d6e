import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { LockedSection } from '../../../components/LockedSection';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useDisplayCurrency } from '../../../hooks/useDisplayCurrency';
import type { Note } from '../../../types';
import { formatDate } from '../../../utils/dates';
import { isLocked, isReplica } from '../noteFacts';
import { TextLink } from '../TextLink';
import { GradeScale } from './GradeScale';

const GRADING_ADVICE_THRESHOLD_USD = 250;

const TREND_CHIPS = {
  up: { icon: 'trending-up', tone: 'success' },
  flat: { icon: 'trending-flat', tone: 'neutral' },
  down: { icon: 'trending-down', tone: 'error' },
} as const;

function explainValue(note: Note, t: TFunction): string {
  const { value } = note;
  if (value === null) {
    return t(`report.value.${isReplica(note) ? 'noneForReplica' : 'none'}`);
  }
  return [
    value.basis === 'owner' && t('report.value.fromOwner'),
    value.saleCount && t('report.value.fromSales', { count: value.saleCount }),
    value.explanation,
    value.asOf && t('report.value.asOf', { date: formatDate(value.asOf) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Grading adds nothing to a note that is worth only its face value. */
function shouldAdviseGrading({ value, certificate }: Note): boolean {
  return (
    value !== null &&
    value.basis !== 'face' &&
    value.highUsd > GRADING_ADVICE_THRESHOLD_USD &&
    certificate === null
  );
}

function getLockedLabel(note: Note) {
  if (isLocked(note, 'grade')) {
    return isLocked(note, 'rarity') ? 'gradeAndRarity' : 'grade';
  }
  return isLocked(note, 'rarity') ? 'rarity' : null;
}

export function ValueCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useDisplayCurrency();
  const { value, trend, grade, rarity, certificate } = note;
  const lockedLabel = getLockedLabel(note);
  return (
    <Card
      title={t('report.value.title')}
      accessory={
        trend && (
          <Chip
            size="medium"
            label={t(`report.value.trend.${trend}`)}
            {...TREND_CHIPS[trend]}
          />
        )
      }
    >
      <View className="gap-1">
        <Text
          isNumeric
          variant={value ? 'display' : 'subtitle'}
          color={value ? 'foreground' : 'secondary'}
        >
          {value ? formatValue(value) : t('common.noValue')}
        </Text>
        <Text variant="small" color="secondary">
          {explainValue(note, t)}
        </Text>
      </View>
      {shouldAdviseGrading(note) && (
        <Notice
          icon="workspace-premium"
          message={t('report.value.gradingAdvice')}
        />
      )}
      {grade && <GradeScale range={grade} />}
      {(rarity || certificate) && (
        <View className="gap-1.5">
          <KeyValueRow
            label={t('report.value.rarity')}
            value={rarity && t(`report.value.rarities.${rarity}`)}
          />
          <KeyValueRow
            label={t('report.value.certificate')}
            value={
              certificate &&
              `${certificate.company} ${certificate.grade}\n${certificate.number}`.trim()
            }
          />
        </View>
      )}
      {lockedLabel && (
        <LockedSection label={t(`report.value.${lockedLabel}`)} />
      )}
      <TextLink
        icon="edit"
        label={t(`report.value.${note.ownValue ? 'editOwn' : 'setOwn'}`)}
        onPress={() => navigation.navigate('OwnValue', { noteId: note.id })}
      />
    </Card>
  );
}
