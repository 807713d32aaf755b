import * as z from 'zod';

import { createModelClient, isFieldRejected } from '@/server/ai/modelClient';
import type { TextModelSettings } from '@/server/ai/modelSettings';
import { buildNoteMessages } from '@/server/ai/notes/notePrompt';
import type { NoteWriter } from '@/server/ai/notes/noteWriter';

const MAX_RESPONSE_BYTES = 256 * 1024;
const MAX_TOKENS = 600;
/** `max_completion_tokens` also counts a model's hidden reasoning. */
const MAX_COMPLETION_TOKENS = 4000;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });

function parseCompletion(body: unknown): string {
  const [choice] = completionSchema.parse(body).choices;
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new Error('the text model refused the request');
  }
  return choice.message.content ?? '';
}

/** The adapter for POST /v1/chat/completions of the OpenAI-compatible protocol. */
export function createTextModel(settings: TextModelSettings): NoteWriter {
  const sendRequest = createModelClient({
    baseUrl: settings.TEXT_MODEL_URL,
    apiKey: settings.TEXT_MODEL_KEY,
    timeoutSeconds: settings.TEXT_MODEL_TIMEOUT_SECONDS,
    maxResponseBytes: MAX_RESPONSE_BYTES,
  });

  return {
    isAiGenerated: true,
    async writeNote(source, signal) {
      async function requestCompletion(lengthLimit: Record<string, number>): Promise<string> {
        const data = { model: settings.TEXT_MODEL_NAME, messages: buildNoteMessages(source), ...lengthLimit };
        return parseCompletion(await sendRequest({ url: 'chat/completions', data }, signal));
      }

      // Ollama ignores max_completion_tokens, and OpenAI's reasoning models refuse max_tokens.
      return requestCompletion({ max_tokens: MAX_TOKENS }).catch((error: unknown) => {
        if (!isFieldRejected(error, 'max_tokens')) throw error;
        return requestCompletion({ max_completion_tokens: MAX_COMPLETION_TOKENS });
      });
    },
  };
}
