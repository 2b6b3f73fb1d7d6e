import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { NoteOrigin } from '../../components/NoteRow';
import { Text } from '../../components/Text';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import type { ColorName } from '../../theme';
import type { Note } from '../../types';
import { getVerdict } from './authenticity/verdict';
import { CategoryPicker } from './CategoryPicker';
import { getTenderStatus } from './noteFacts';
import { TextLink } from './TextLink';

const MAX_SHORT_NAME_LENGTH = 22;

const MATCH_CHIPS = {
  strong: { tone: 'success', icon: 'check' },
  likely: { tone: 'warning', icon: 'help-outline' },
  partial: { tone: 'warning', icon: 'contrast' },
  owner: { tone: 'neutral', icon: 'person-outline' },
} as const;

const TENDER_ICONS = {
  current: { name: 'payments', color: 'success' },
  exchangeable: { name: 'account-balance', color: 'primary' },
  withdrawn: { name: 'history', color: 'secondary' },
  specimen: { name: 'money-off', color: 'secondary' },
  replica: { name: 'money-off', color: 'error' },
  suspicious: { name: 'warning-amber', color: 'error' },
} as const;

function TenderStatus({ note }: { note: Note }) {
  const { t } = useTranslation();
  const tender = getTenderStatus(note);
  if (tender === null) {
    return null;
  }
  const status = t(`report.tender.${tender}`);
  const dependsOnMatch = note.matchLevel === 'likely' && tender === note.tender;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon size={18} {...TENDER_ICONS[tender]} />
      <Text variant="small" className="shrink">
        {dependsOnMatch
          ? t('report.summary.ifMatchIsRight', { status })
          : status}
      </Text>
    </View>
  );
}

interface FigureTileProps {
  label: string;
  figure: string;
  color: ColorName;
  onPress: () => void;
}

function FigureTile({ label, figure, color, onPress }: FigureTileProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-w-[45%] max-w-full grow rounded-button bg-inset px-3 py-2.5 active:opacity-70"
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text isNumeric variant="subtitle" color={color}>
        {figure}
      </Text>
    </Pressable>
  );
}

interface Props {
  note: Note;
  onValuePress: () => void;
  onAuthenticityPress: () => void;
}

export function SummaryCard({
  note,
  onValuePress,
  onAuthenticityPress,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue } = useDisplayCurrency();
  const { value, authenticity } = note;
  const { score } = authenticity;
  const match = note.matchLevel ?? 'owner';
  return (
    <Card>
      <View className="gap-0.5">
        <Text
          role="heading"
          variant={
            note.denomination.length > MAX_SHORT_NAME_LENGTH
              ? 'subtitle'
              : 'display'
          }
        >
          {note.denomination}
        </Text>
        <NoteOrigin isLarge note={note} />
      </View>
      <View className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
        <CategoryPicker note={note} />
        <View className="min-h-11 max-w-full justify-center">
          <Chip
            size="medium"
            label={t(`report.match.${match}`)}
            {...MATCH_CHIPS[match]}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <FigureTile
          label={
            value
              ? t(`report.value.basis.${value.basis}`)
              : t('report.value.title')
          }
          figure={value ? formatValue(value) : t('common.noValue')}
          color={value ? 'foreground' : 'secondary'}
          onPress={onValuePress}
        />
        <FigureTile
          label={t('report.authenticity.title')}
          figure={
            score === null
              ? t('report.summary.noScore')
              : t('report.summary.score', { score })
          }
          color={getVerdict(authenticity).color}
          onPress={onAuthenticityPress}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <TenderStatus note={note} />
        <TextLink
          label={t('report.summary.notYourNote')}
          onPress={() =>
            navigation.navigate('Alternatives', { noteId: note.id })
          }
        />
      </View>
    </Card>
  );
}
