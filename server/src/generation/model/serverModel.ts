import { LANGUAGES } from '@city-stories/contract';
import { z } from 'zod';
import { TEMPERATURE, type LanguageModel } from './languageModel';

const completion = z.object({ choices: z.array(z.object({ message: z.object({ content: z.string() }) })) });

/** A model behind Ollama or llama-server. `url` may end in `/v1`. */
export function serverModel(url: string, name = 'default'): LanguageModel {
  const endpoint = `${url.replace(/(\/v1)?\/*$/, '')}/v1/chat/completions`;
  return {
    prepare: async () => ({ name, languages: LANGUAGES }),
    async ask({ system, prompt, schema, maxTokens }, signal) {
      const response = await fetch(endpoint, {
        method: 'POST',
        signal,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          model: name,
          messages: [
            { role: 'system', content: system },
            { role: 'user', content: prompt },
          ],
          response_format: { type: 'json_schema', json_schema: { name: 'answer', schema } },
          max_tokens: maxTokens,
          temperature: TEMPERATURE,
          // Thinking would use up max_tokens. Ollama reads the first switch, llama-server the second.
          reasoning_effort: 'none',
          chat_template_kwargs: { enable_thinking: false },
        }),
      });
      const body = await response.text();
      if (!response.ok)
        throw new Error(`The model server answered ${response.status}: ${body.slice(0, 200)}`);
      return completion.parse(JSON.parse(body)).choices[0]?.message.content ?? '';
    },
    close() {},
  };
}
