import type { PushSender } from '@fullspin/backend/core/pushSender';

/** Prints each push instead of delivering it. */
export const consolePushSender: PushSender = {
  sendPush: async (devices, { type, actor }) => {
    console.log(
      `Push to ${devices.length} device(s): ${type} from ${actor.handle}`,
    );
  },
};
