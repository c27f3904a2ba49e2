import { randomUUID } from 'node:crypto';

import {
  markMessagesRead,
  sendMessage,
} from '@fullspin/backend/services/chat/messages';
import { findOrCreateThread } from '@fullspin/backend/services/chat/threads';

import type { SampleHandle } from '../members';
import type { SampleStep } from '../types';

const DAYS_BETWEEN_MESSAGES = 0.01;

/** Model-written. The two members take turns, and each reads the thread before replying. */
const CHATS: {
  handles: [SampleHandle, SampleHandle];
  daysAgo: number;
  bodies: string[];
}[] = [
  {
    handles: ['b_sides', 'crate_digger'],
    daysAgo: 0.2,
    bodies: [
      'Two hours on a train tomorrow. Give me one album.',
      'Hounds of Love. Do not stop at the end of side one.',
      'Saved. What happens on side two?',
      'A shipwreck, more or less.',
      'Sold. Report to follow.',
    ],
  },
  {
    handles: ['crate_digger', 'modal_hours'],
    daysAgo: 3,
    bodies: [
      'I have worn out Kind of Blue. Where next?',
      'In a Silent Way, late, with the lights off.',
      'Tonight, then. Thank you!',
    ],
  },
  {
    handles: ['liner_notes', 'b_sides'],
    daysAgo: 9,
    bodies: [
      'Do you count bonus tracks as part of the album?',
      'Never. It ends where the band ended it.',
    ],
  },
];

export const addChats: SampleStep = ({ context, userIds, scheduleEvent }) => {
  for (const {
    handles: [first, second],
    daysAgo,
    bodies,
  } of CHATS) {
    for (const [index, body] of bodies.entries()) {
      const senderId = userIds[index % 2 === 0 ? first : second];
      const recipientId = userIds[index % 2 === 0 ? second : first];
      scheduleEvent(daysAgo - index * DAYS_BETWEEN_MESSAGES, async () => {
        const { id: threadId } = await findOrCreateThread(
          context.db,
          senderId,
          recipientId,
        );
        await markMessagesRead(context.db, senderId, { threadId });
        await sendMessage(context, senderId, {
          id: randomUUID(),
          threadId,
          body,
        });
      });
    }
  }
};
