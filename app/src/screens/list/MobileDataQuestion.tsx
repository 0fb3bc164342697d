import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices, useSettings, useWords } from '../../state/services';

/** Asked once, after the first alarm is saved. */
export function MobileDataQuestion(): ReactElement | null {
  const { t } = useWords();
  const { monitor } = useServices();
  if (useSettings().askedAboutMobileData) return null;
  const answer = (allowMobileData: boolean) => (): void =>
    monitor.changeSettings({ allowMobileData });
  return (
    <Sheet title={t('mobileData.title')} onClose={answer(false)}>
      <Text color="muted">{t('mobileData.body')}</Text>
      <Button kind="primary" label={t('mobileData.yes')} onPress={answer(true)} />
      <Button label={t('mobileData.no')} onPress={answer(false)} />
    </Sheet>
  );
}
