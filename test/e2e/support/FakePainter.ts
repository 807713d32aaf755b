import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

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

  async paintScene() {
    await this.resumed;
    if (this.isFailing) throw new Error('injected painter failure');
    const raw = { width: 400, height: 300, channels: 1 } as const;
    return sharp(randomBytes(raw.width * raw.height), { raw })
      .png()
      .toBuffer();
  }
}
