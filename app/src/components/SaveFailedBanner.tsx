import type { ReactElement } from 'react';

import { useMonitorState, useServices, useWords } from '../state/services';
import { Banner } from './Banner';

export function SaveFailedBanner(): ReactElement | null {
  const { t } = useWords();
  const { monitor } = useServices();
  if (!useMonitorState((state) => state.saveFailed)) return null;
  const retry = { label: t('common.retry'), onPress: () => void monitor.checkNow() };
  return <Banner color="down" message={t('banner.saveFailed')} action={retry} />;
}
