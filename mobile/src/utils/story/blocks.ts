import type { Block } from './types';

/** Combines `blocks` into one that draws them from top to bottom. */
export const stackBlocks = (blocks: Block[]): Required<Block> => ({
  height: blocks.reduce((sum, block) => sum + block.height, 0),
  draw: top => {
    let blockTop = top;
    for (const block of blocks) {
      block.draw?.(blockTop);
      blockTop += block.height;
    }
  },
});
