import { sumBy } from '../sumBy';
import type { Block } from './types';

/** Combines `blocks` into one that draws them from top to bottom. */
export const stackBlocks = (blocks: Block[]): Required<Block> => ({
  height: sumBy(blocks, block => block.height),
  draw: top => {
    let blockTop = top;
    for (const block of blocks) {
      block.draw?.(blockTop);
      blockTop += block.height;
    }
  },
});
