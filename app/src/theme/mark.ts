/** The bell in an arch, on a 48-unit square. The app's icons are made from these paths too. */
export const MARK = {
  size: 48,
  arch: 'M8 44V20a16 16 0 0 1 32 0v24',
  archWidth: 3,
  bell: 'M24 11a2 2 0 0 1 2 2v1.3c3.5.9 5.5 3.8 5.5 7.7 0 4.6 1 6.9 3 9.1.7.8.2 1.9-.9 1.9H14.4c-1.1 0-1.6-1.1-.9-1.9 2-2.2 3-4.5 3-9.1 0-3.9 2-6.8 5.5-7.7V13a2 2 0 0 1 2-2ZM20.5 35h7a3.5 3.5 0 0 1-7 0Z',
};
