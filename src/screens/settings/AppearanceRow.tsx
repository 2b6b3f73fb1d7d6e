import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  APPEARANCES,
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';

const ICONS = {
  system: 'smartphone',
  light: 'light-mode',
  dark: 'dark-mode',
} as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { appearance } = useAppSelector(selectPreferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.appearance.title');
  return (
    <>
      <ListRow
        icon="dark-mode"
        label={title}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isList
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {APPEARANCES.map(option => (
          <RadioRow
            key={option}
            icon={ICONS[option]}
            label={t(`settings.appearance.${option}`)}
            isSelected={option === appearance}
            onPress={() => {
              dispatch(preferencesChanged({ appearance: option }));
              setIsSheetVisible(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
