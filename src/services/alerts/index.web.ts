import type {Alerts} from './types';

const nothing = async (): Promise<void> => {};

/** A page cannot schedule a notification ahead, so the preview has no alerts. */
export const alerts: Alerts = {
  askPermission: nothing,
  schedule: nothing,
  cancel: nothing,
};
