export type StackRoutes = {
  Home: undefined;
  /** Without an id, it creates an alarm. */
  Editor: { alarmId?: string };
  Detail: { alarmId: string };
};

export type DrawerRoutes = Record<'alarms' | 'settings' | 'about', undefined>;
