import sharp from 'sharp';

import { drawScene } from '@/core/scene/drawScene';
import type { Scene } from '@/core/scene/scene';
import { formatDrawingSvg } from '@/dev/painter/svgMarkup';

/** An image model whose jobs a test can suspend or fail. */
export class FakePainter {
  isAiGenerated = true;
  isFailing = false;
  private resumed = Promise.resolve();

  /** Returns the function that resumes the jobs. */
  suspendJobs() {
    let resumeJobs = () => {};
    this.resumed = new Promise((resolve) => (resumeJobs = resolve));
    return resumeJobs;
  }

  async paintScene(scene: Scene) {
    await this.resumed;
    if (this.isFailing) throw new Error('injected painter failure');
    return sharp(Buffer.from(formatDrawingSvg(drawScene(scene), 1)))
      .png()
      .toBuffer();
  }
}
