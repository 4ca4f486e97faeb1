import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderButton, useCloseScreen} from '../generic';

/** Replaces the back button on a route that slides up. */
export function CloseButton(): ReactElement {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <HeaderButton icon={X} label={t('common.close')} onPress={closeScreen} />
  );
}
