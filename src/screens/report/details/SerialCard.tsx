import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { CARD_INSET, useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useServices } from '../../../services/ServicesContext';
import type { Note, Schemas } from '../../../types';
import { clamp } from '../../../utils/geometry';
import { formatStars, getMissingSide } from '../noteFacts';
import { TextLink } from '../TextLink';

const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZE = 22;
/** The advance of a monospaced character, in ems, with some slack. */
const CHARACTER_WIDTH = 0.62;
/** The serial box's padding and copy icon. */
const BOX_INSET = 60;

/** Follows the user's text size as far as the serial still fits on one line. */
function SerialText({ text }: { text: string }) {
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useLayoutWidth(CARD_INSET + BOX_INSET);
  const fontSize = clamp(
    width / (text.length * CHARACTER_WIDTH),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE * fontScale,
  );
  return (
    <View onLayout={onLayout} className="flex-1">
      <Text
        variant="serial"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {text}
      </Text>
    </View>
  );
}

function LetterRow({ letter, label, meaning }: Schemas['SerialLetter']) {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="min-w-7 items-center rounded-md bg-inset px-1.5 py-1">
        <Text variant="label">{letter}</Text>
      </View>
      <Text variant="small" color="secondary" className="flex-1">
        {label} · <Text variant="smallMedium">{meaning}</Text>
      </Text>
    </View>
  );
}

function getAbsenceReason(note: Note) {
  if (note.corrections.serial === '') {
    return 'none';
  }
  return getMissingSide(note) ? 'unread' : 'unreadOnBothSides';
}

export function SerialCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard, haptics } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const { serial } = note;

  if (serial === null) {
    return (
      <Card title={t('report.serial.title')}>
        <Text variant="small" color="secondary">
          {t(`report.serial.${getAbsenceReason(note)}`)}
        </Text>
        <TextLink
          icon="edit"
          label={t('report.serial.enter')}
          onPress={() =>
            navigation.navigate('CorrectDetails', { noteId: note.id })
          }
        />
      </Card>
    );
  }

  function copyText(text: string) {
    clipboard.setText(text).then(() => {
      haptics.trigger('success');
      showToast(t('report.serial.copied'));
    }, showError);
  }

  return (
    <Card title={t('report.serial.title')}>
      <Pressable
        role="button"
        aria-label={t('report.serial.copy', { serial })}
        onPress={() => copyText(serial)}
        className="min-h-14 flex-row items-center gap-2 rounded-button border border-gold bg-highlight px-3.5 py-2 active:opacity-70"
      >
        <SerialText text={formatStars(note.formattedSerial ?? serial)} />
        <Icon name="content-copy" size={22} />
      </Pressable>
      {note.serialLetters.map(letter => (
        <LetterRow key={letter.label} {...letter} />
      ))}
      {Boolean(note.corrections.serial) && (
        <Text variant="caption" color="secondary">
          {t('report.serial.corrected')}
        </Text>
      )}
    </Card>
  );
}
