import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard, Section } from '../../components/Card';
import { NoteRow, NoteRowsSkeleton } from '../../components/NoteRow';
import { QueryContent } from '../../components/QueryContent';
import {
  DEFAULT_NOTE_SORT,
  useListNotesInfiniteQuery,
} from '../../store/albumApi';

const RECENT_NOTE_COUNT = 8;

export function RecentNotes() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The same query as All notes, which therefore opens at once and offline.
  const notesQuery = useListNotesInfiniteQuery({ sort: DEFAULT_NOTE_SORT });
  return (
    <Section
      title={t('album.recentScans')}
      accessory={
        <Button
          isCompact
          variant="text"
          className="-my-2"
          label={t('album.allNotes')}
          onPress={() => navigation.navigate('NoteList', {})}
        />
      }
    >
      <QueryContent
        query={notesQuery}
        skeleton={<NoteRowsSkeleton rowCount={3} />}
      >
        {({ pages }) => (
          <ListCard>
            {pages[0].items.slice(0, RECENT_NOTE_COUNT).map(note => (
              <NoteRow key={note.id} note={note} />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
