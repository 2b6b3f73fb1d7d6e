import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { KeyValueRow } from '../../components/KeyValueRow';
import { NoteOrigin } from '../../components/NoteRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { IdentityTarget } from '../../navigation/reportRoutes';
import type { Schemas } from '../../types';
import { getTypeOrigin } from './catalogTypeText';
import { useIdentityTarget } from './useIdentityTarget';

interface Props {
  type: Schemas['CatalogType'];
  target: IdentityTarget;
  onClose: () => void;
}

/** Describes a catalog type and, on confirmation, files `target` as that type. */
export function CatalogTypeSheet({ type, target, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { saveIdentity, openReport } = useIdentityTarget(target);
  const filing = useAsyncAction(async () => {
    const note = await saveIdentity({ catalogTypeId: type.id });
    onClose();
    showToast(t('editing.catalog.chosen', { name: type.denomination }));
    openReport(note);
  });
  return (
    <Sheet
      isVisible
      title={t('editing.catalog.confirmTitle')}
      onClose={onClose}
    >
      <View className="gap-0.5">
        <Text variant="title">{type.denomination}</Text>
        <NoteOrigin isLarge note={getTypeOrigin(type)} />
      </View>
      <View className="gap-1.5">
        <KeyValueRow label={t('report.identity.issuer')} value={type.issuer} />
        <KeyValueRow label={t('report.identity.series')} value={type.series} />
        <KeyValueRow
          label={t('report.photos.front.name')}
          value={type.frontSubject}
        />
        <KeyValueRow
          label={t('report.photos.back.name')}
          value={type.backSubject}
        />
      </View>
      {filing.errorMessage !== null && (
        <Notice tone="error" message={filing.errorMessage} />
      )}
      <Button
        label={t('editing.catalog.confirm')}
        isLoading={filing.isPending}
        onPress={filing.run}
      />
    </Sheet>
  );
}
