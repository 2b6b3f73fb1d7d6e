import { memo, useDeferredValue, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RateNotice } from '../../components/RateNotice';
import { Text } from '../../components/Text';
import type { Note } from '../../types';
import { AuthenticityCard } from './authenticity/AuthenticityCard';
import { IdentityCard } from './details/IdentityCard';
import { ProductionCard } from './details/ProductionCard';
import { SerialCard } from './details/SerialCard';
import { TraitsCard } from './details/TraitsCard';
import { isReplica } from './noteFacts';
import { OwnerCard } from './OwnerCard';
import { NoteGallery } from './photos/NoteGallery';
import { ReportNotices } from './ReportNotices';
import { SummaryCard } from './SummaryCard';
import { SoldListingsCard } from './value/SoldListingsCard';
import { ValueCard } from './value/ValueCard';

const SCROLL_MARGIN = 12;

function ReportCards({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The first frame holds only the cards that fit on screen; the others follow.
  const areDetailsShown = useDeferredValue(true, false);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const valueRef = useRef<View>(null);
  const authenticityRef = useRef<View>(null);

  function scrollToSection(sectionRef: RefObject<View | null>) {
    if (contentRef.current) {
      sectionRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: y - SCROLL_MARGIN,
          animated: !isMotionReduced,
        }),
      );
    }
  }

  return (
    <ScrollView ref={scrollRef}>
      <View ref={contentRef} style={{ paddingBottom: bottom }}>
        <NoteGallery note={note} />
        <View className="gap-3 p-3">
          <OfflineBanner />
          <SummaryCard
            note={note}
            onValuePress={() => scrollToSection(valueRef)}
            onAuthenticityPress={() => scrollToSection(authenticityRef)}
          />
          <ReportNotices note={note} />
          <IdentityCard note={note} />
          {areDetailsShown && (
            <>
              <ProductionCard note={note} />
              <SerialCard note={note} />
              <TraitsCard note={note} />
              <View ref={valueRef}>
                <ValueCard note={note} />
              </View>
              {!isReplica(note) && <SoldListingsCard note={note} />}
              <View ref={authenticityRef}>
                <AuthenticityCard note={note} />
              </View>
              {note.history !== null && (
                <Card title={t('report.history.title')}>
                  <Text selectable>{note.history}</Text>
                </Card>
              )}
              <OwnerCard note={note} />
              <RateNotice />
              <Disclaimer />
            </>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

/** Memoized, because the screen renders again for each refetch and for its menu. */
export const ReportContent = memo(ReportCards);
