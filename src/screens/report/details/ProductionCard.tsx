import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconBadge, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Note } from '../../../types';
import { METHOD_ICONS } from '../authenticity/checklistItems';
import { isRectified, isReplica } from '../noteFacts';
import { ExplainedChips, type ExplainedItem } from './ExplainedChips';
import { FeatureGuide } from './FeatureGuide';
import { SizeDiagram } from './SizeDiagram';

const MM_PER_INCH = 25.4;

interface FactProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  name: string;
  description: string;
}

function Fact({ icon, label, name, description, children }: FactProps) {
  return (
    <View className="gap-2 border-t border-divider pt-3">
      <View className="flex-row items-center gap-3">
        <IconBadge name={icon} size={38} />
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="strong">{name}</Text>
        </View>
      </View>
      <Text variant="small" color="secondary">
        {description}
      </Text>
      {children}
    </View>
  );
}

function formatInches(lengthMm: number): string {
  return (lengthMm / MM_PER_INCH).toFixed(1);
}

function listFeatures(note: Note): ExplainedItem[] {
  return note.securityFeatures.map(feature => {
    const item = note.authenticity.checklist.find(
      ({ id }) => id === feature.id,
    );
    return {
      ...feature,
      icon: item && METHOD_ICONS[item.method],
      details: item && <FeatureGuide item={item} sides={note.sides} />,
    };
  });
}

/** The printer, material, size and security features, each explained. */
export function ProductionCard({ note }: { note: Note }) {
  const { t } = useTranslation();
  const { printer, material, sizeMm } = note;
  const features = listFeatures(note);
  if (!printer && !material && !sizeMm && features.length === 0) {
    return null;
  }
  return (
    <Card
      title={t(
        `report.production.${isReplica(note) ? 'replicaTitle' : 'title'}`,
      )}
    >
      {printer && (
        <Fact
          icon="factory"
          label={t('report.production.printer')}
          {...printer}
        />
      )}
      {material && (
        <Fact
          icon="layers"
          label={t('report.production.material')}
          {...material}
        />
      )}
      {sizeMm && (
        <Fact
          icon="straighten"
          label={t('report.production.size')}
          name={t('report.production.sizeMm', {
            long: sizeMm.w,
            short: sizeMm.h,
          })}
          description={t('report.production.sizeInches', {
            long: formatInches(sizeMm.w),
            short: formatInches(sizeMm.h),
          })}
        >
          <SizeDiagram
            sizeMm={sizeMm}
            image={note.sides.find(isRectified)?.image}
          />
        </Fact>
      )}
      {features.length > 0 && (
        <Fact
          icon="shield"
          label={t('report.production.features')}
          name={t('report.production.featureCount', { count: features.length })}
          description={t('report.production.featuresHint')}
        >
          <ExplainedChips tone="primary" items={features} />
        </Fact>
      )}
    </Card>
  );
}
