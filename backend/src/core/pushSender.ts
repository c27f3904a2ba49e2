import type {
  DeviceToken,
  Notification,
} from '@fullspin/contract/notifications';

/** The server-side counterpart of the app's `PushGateway`. */
export interface PushSender {
  sendPush(devices: DeviceToken[], notification: Notification): Promise<void>;
}
