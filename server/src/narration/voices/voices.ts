import type { Language } from '@city-stories/contract';
import type { SpokenText } from '../types';

export const VOICE_IDS = ['standard', 'cinnamon', 'harbour', 'meadow', 'lantern', 'velvet'] as const;
export type VoiceId = (typeof VOICE_IDS)[number];

type Portrait = [name: string, character: string];

export const PORTRAITS: Record<Language, Record<VoiceId, Portrait>> = {
  en: {
    standard: ['Compass', 'Clear and even, a guide for every day'],
    cinnamon: ['Cinnamon', 'A warm woman’s voice, close at hand'],
    harbour: ['Harbour', 'A calm, steady man’s voice'],
    meadow: ['Meadow', 'A bright woman’s voice for a morning walk'],
    lantern: ['Lantern', 'A man’s voice for old tales after dark'],
    velvet: ['Velvet', 'A soft, unhurried woman’s voice'],
  },
  es: {
    standard: ['Brújula', 'Clara y serena, una guía para cada día'],
    cinnamon: ['Canela', 'Una voz de mujer cálida y cercana'],
    harbour: ['Puerto', 'Una voz de hombre tranquila y firme'],
    meadow: ['Pradera', 'Una voz de mujer luminosa, para pasear de mañana'],
    lantern: ['Farol', 'Una voz de hombre para leyendas al anochecer'],
    velvet: ['Terciopelo', 'Una voz de mujer suave y sin prisa'],
  },
  fr: {
    standard: ['Boussole', 'Claire et posée, un guide pour tous les jours'],
    cinnamon: ['Cannelle', 'Une voix de femme chaleureuse et proche'],
    harbour: ['Escale', 'Une voix d’homme calme et assurée'],
    meadow: ['Prairie', 'Une voix de femme lumineuse, pour marcher le matin'],
    lantern: ['Lanterne', 'Une voix d’homme pour les légendes du soir'],
    velvet: ['Velours', 'Une voix de femme douce, qui prend son temps'],
  },
  de: {
    standard: ['Kompass', 'Klar und gleichmäßig, für jeden Tag'],
    cinnamon: ['Zimt', 'Eine warme Frauenstimme, ganz nah'],
    harbour: ['Hafen', 'Eine ruhige, feste Männerstimme'],
    meadow: ['Wiese', 'Eine helle Frauenstimme für den Morgenspaziergang'],
    lantern: ['Laterne', 'Eine Männerstimme für alte Sagen am Abend'],
    velvet: ['Samt', 'Eine weiche Frauenstimme ohne Eile'],
  },
  it: {
    standard: ['Bussola', 'Chiara e regolare, una guida per ogni giorno'],
    cinnamon: ['Cannella', 'Una voce di donna calda e vicina'],
    harbour: ['Porto', 'Una voce d’uomo calma e sicura'],
    meadow: ['Radura', 'Una voce di donna luminosa, per passeggiare al mattino'],
    lantern: ['Lanterna', 'Una voce d’uomo per le leggende della sera'],
    velvet: ['Velluto', 'Una voce di donna morbida e senza fretta'],
  },
};

/** What every voice says in its free preview. */
const PREVIEWS: Record<Language, { title: string; body: string }> = {
  en: {
    title: 'Every city has a story',
    body: 'Walk with me, and I will tell you what these streets remember.',
  },
  es: {
    title: 'Cada ciudad tiene su historia',
    body: 'Ven conmigo y te contaré lo que recuerdan estas calles.',
  },
  fr: {
    title: 'Chaque ville a son histoire',
    body: 'Suivez-moi, je vais vous dire ce dont ces rues se souviennent.',
  },
  de: {
    title: 'Jede Stadt hat ihre Geschichte',
    body: 'Komm mit, und ich erzähle dir, was diese Straßen erlebt haben.',
  },
  it: {
    title: 'Ogni città ha la sua storia',
    body: 'Vieni con me e ti racconterò che cosa ricordano queste strade.',
  },
};

export const previewText = (lang: Language): SpokenText => ({ ...PREVIEWS[lang], say: {} });
