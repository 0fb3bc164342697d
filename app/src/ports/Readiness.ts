/** What on the phone would stop or weaken a ring, the worst first. */
export const OBSTACLES = ['notifications', 'alarmVolume', 'fullScreen', 'battery'] as const;
export type Obstacle = (typeof OBSTACLES)[number];

export interface Readiness {
  /** False on iOS, which allows no lasting background work. */
  watchesInBackground: boolean;
  findObstacles(): Promise<Obstacle[]>;
  /** Does nothing once the user has answered. */
  askForNotifications(): Promise<void>;
  openSetting(obstacle: Obstacle): Promise<void>;
}
