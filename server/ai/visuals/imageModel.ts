import * as z from 'zod';

import { createModelClient, isFieldRejected } from '@/server/ai/modelClient';
import type { ImageModelSettings } from '@/server/ai/modelSettings';
import { buildImagePrompt } from '@/server/ai/visuals/imagePrompt';
import type { Painter } from '@/server/ai/visuals/painter';

export const MAX_IMAGE_RESPONSE_BYTES = 20 * 1024 * 1024;

const imageSchema = z.union([z.object({ b64_json: z.string().min(1) }), z.object({ url: z.string() })]);
const imageResponseSchema = z.object({ data: z.array(imageSchema).min(1) });

/** The adapter for POST /v1/images/generations of the OpenAI-compatible protocol. */
export function createImageModel(settings: ImageModelSettings): Painter {
  const sendRequest = createModelClient({
    baseUrl: settings.IMAGE_MODEL_URL,
    apiKey: settings.IMAGE_MODEL_KEY,
    timeoutSeconds: settings.IMAGE_MODEL_TIMEOUT_SECONDS,
    maxResponseBytes: MAX_IMAGE_RESPONSE_BYTES,
  });

  async function requestImage(
    prompt: string,
    responseFormat?: 'b64_json',
  ): Promise<z.infer<typeof imageSchema>> {
    const { IMAGE_MODEL_NAME: model, IMAGE_MODEL_SIZE: size } = settings;
    const data = { model, prompt, size, response_format: responseFormat };
    return imageResponseSchema.parse(await sendRequest({ url: 'images/generations', data })).data[0];
  }

  async function downloadImage(url: string): Promise<Uint8Array> {
    const { origin, href } = new URL(url, settings.IMAGE_MODEL_URL);
    if (origin !== new URL(settings.IMAGE_MODEL_URL).origin) {
      throw new Error(`the image URL's origin ${origin} is not that of IMAGE_MODEL_URL`);
    }
    return sendRequest<Buffer>({ method: 'GET', url: href, responseType: 'arraybuffer' });
  }

  return {
    isAiGenerated: true,
    async paintScene(scene) {
      const prompt = buildImagePrompt(scene);
      // LocalAI returns a URL unless response_format is set, and gpt-image rejects that field.
      const image = await requestImage(prompt, 'b64_json').catch((error: unknown) => {
        if (!isFieldRejected(error, 'response_format')) throw error;
        return requestImage(prompt);
      });
      return 'b64_json' in image ? Buffer.from(image.b64_json, 'base64') : downloadImage(image.url);
    },
  };
}
