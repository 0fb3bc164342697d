import type { ReactElement } from 'react';

import { useServices, useWords } from '../state/services';
import { useObstacles } from '../state/useObstacles';
import { Banner } from './Banner';

/** The phone's settings that would stop a ring, each with the way to it. */
export function ObstacleBanners(): ReactElement[] {
  const { t } = useWords();
  const { readiness } = useServices().ports;
  return useObstacles().map((obstacle) => {
    const fix = (): void => void readiness.openSetting(obstacle).catch(console.error);
    return (
      <Banner
        key={obstacle}
        message={t(`obstacle.${obstacle}`)}
        action={{ label: t('banner.fix'), onPress: fix }}
      />
    );
  });
}
