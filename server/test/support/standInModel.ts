// A stand-in for Ollama or llama-server, for tests only. `tsx server/test/support/standInModel.ts PORT` runs it alone.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

// Sentences start with the place's name and hold no other capital, so they pass the checks with any catalogue.
const VOCABULARY = {
  English: {
    ask: 'is what, according to the story that calls it',
    frame: (a: string, b: string, c: string) => `feels ${a} when you ${b} and then ${c}`,
    moods: ['quiet', 'friendly', 'bright', 'gentle', 'cheerful', 'lively', 'peaceful', 'welcoming'],
    deeds: [
      'walk',
      'listen',
      'wait',
      'wander',
      'arrive',
      'linger',
      'return',
      'rest',
      'look',
      'dream',
      'stay',
    ],
  },
  Spanish: {
    ask: 'es cómo, según el relato que lo llama',
    frame: (a: string, b: string, c: string) => `parece ${a} cuando tú ${b} y luego ${c}`,
    moods: ['tranquilo', 'amable', 'luminoso', 'suave', 'alegre', 'animado', 'sereno', 'acogedor'],
    deeds: [
      'caminas',
      'escuchas',
      'esperas',
      'paseas',
      'llegas',
      'comes',
      'vuelves',
      'descansas',
      'miras',
      'sueñas',
      'hablas',
    ],
  },
  French: {
    ask: 'est comment, dans le récit qui le dit',
    frame: (a: string, b: string, c: string) => `semble ${a} quand vous ${b} et que vous ${c}`,
    moods: ['calme', 'aimable', 'lumineux', 'doux', 'joyeux', 'vivant', 'paisible', 'accueillant'],
    deeds: [
      'marchez',
      'écoutez',
      'attendez',
      'flânez',
      'arrivez',
      'mangez',
      'revenez',
      'dormez',
      'regardez',
      'rêvez',
      'restez',
    ],
  },
  German: {
    ask: 'ist wie, wenn es nicht nur heißt',
    frame: (a: string, b: string, c: string) => `wirkt ${a} wenn du ${b} und dann ${c}`,
    moods: ['ruhig', 'freundlich', 'hell', 'sanft', 'heiter', 'lebendig', 'friedlich', 'einladend'],
    deeds: [
      'gehst',
      'lauschst',
      'wartest',
      'wanderst',
      'ankommst',
      'verweilst',
      'umkehrst',
      'rastest',
      'schaust',
      'träumst',
      'bleibst',
    ],
  },
  Italian: {
    ask: 'è come, nel racconto che lo chiama',
    frame: (a: string, b: string, c: string) => `sembra ${a} quando tu ${b} e poi ${c}`,
    moods: ['tranquillo', 'gentile', 'luminoso', 'dolce', 'allegro', 'vivace', 'sereno', 'accogliente'],
    deeds: [
      'cammini',
      'ascolti',
      'aspetti',
      'passeggi',
      'arrivi',
      'mangi',
      'ritorni',
      'riposi',
      'guardi',
      'sogni',
      'resti',
    ],
  },
};

function soundAnswer(prompt: string, turn: number): string {
  const place = /^Place: (.*)/.exec(prompt)![1];
  const language = /(?:sentences|questions) in (\w+)[^\n]*$/.exec(prompt)![1] as keyof typeof VOCABULARY;
  const { ask, frame, moods, deeds } = VOCABULARY[language];
  if (prompt.includes('quiz questions')) {
    const told = moods.filter((mood) => prompt.includes(` ${mood} `));
    const questions = told
      .slice(0, 5)
      .map((right, i) => ({ ask: `${place} ${ask} ${deeds[i]}?`, right, wrong: ['aaa', 'bbb', 'ccc'] }));
    return JSON.stringify({ questions });
  }
  const clause = (n: number) =>
    frame(
      moods[n % moods.length]!,
      deeds[n % deeds.length]!,
      deeds[(n + 1 + Math.floor(n / deeds.length)) % deeds.length]!,
    );
  // The letters differ with every turn, so that no chapter repeats another.
  const mark = (n: number) => [...String(n)].map((digit) => 'aeiounrstl'[Number(digit)]).join('') + 'x';
  const sentence = (n: number) =>
    `${place} ${clause(n)
      .split(' ')
      .map((word, i) => (i % 3 === 2 ? `${mark(n)} ${word}` : word))
      .join(' ')}.`;
  return JSON.stringify({
    title: `${place}, ${moods[turn % moods.length]}`,
    story: [0, 1, 2, 3].map((i) => sentence(turn * 4 + i)).join(' '),
  });
}

/** Gets the prompt and an answer that would pass; returns the answer to send. May wait, or throw for a 500. */
export type Behaviour = (prompt: string, sound: string) => string | Promise<string>;

export async function startStandInModel({ port = 0, delayMs = 0 } = {}) {
  const prompts: string[] = [];
  const standIn = { prompts, behaviour: ((_prompt, sound) => sound) as Behaviour };
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return void response.end('ok');
    try {
      const { messages } = (await json(request)) as { messages: { content: string }[] };
      const prompt = messages.at(-1)!.content;
      const sound = soundAnswer(prompt, prompts.push(prompt));
      await sleep(delayMs);
      const content = await standIn.behaviour(prompt, sound);
      response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return Object.assign(standIn, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  });
}

if (process.argv[1]?.endsWith('standInModel.ts')) {
  const [port = 0, delayMs = 0] = process.argv.slice(2).map(Number);
  void startStandInModel({ port, delayMs }).then(({ url }) => console.log(url));
}
